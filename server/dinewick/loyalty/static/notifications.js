/** The card page's Web Push opt-in. URLs are relative to the card's path. */

export async function initNotifications(section) {
  const { pushManager } = await navigator.serviceWorker.ready;
  const errorMessage = section.querySelector('#notifications-error');
  // The server keeps one subscription per card, which can be another browser's.
  let savedEndpoint = section.dataset.endpoint;

  async function getState() {
    if (Notification.permission === 'denied') return 'blocked';
    const subscription = await pushManager.getSubscription();
    return subscription?.endpoint === savedEndpoint ? 'on' : 'off';
  }

  async function showState() {
    const state = await getState();
    for (const element of section.querySelectorAll('[data-state]')) {
      element.hidden = element.dataset.state !== state;
    }
  }

  async function endBrowserSubscription() {
    await (await pushManager.getSubscription())?.unsubscribe();
  }

  async function subscribe() {
    // Safari shows the prompt only as the first step of a tap handler.
    if ((await Notification.requestPermission()) !== 'granted') return;
    // An earlier subscription can be expired, or bound to a replaced VAPID key.
    await endBrowserSubscription();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: section.dataset.publicKey,
    });
    await sendRequest('PUT', JSON.stringify(subscription));
    savedEndpoint = subscription.endpoint;
  }

  async function unsubscribe() {
    await sendRequest('DELETE');
    savedEndpoint = '';
    await endBrowserSubscription();
  }

  function bindButton(selector, runAction) {
    const button = section.querySelector(selector);
    button.addEventListener('click', async () => {
      button.disabled = true;
      errorMessage.hidden = true;
      try {
        await runAction();
      } catch {
        errorMessage.hidden = false;
      }
      await showState();
      button.disabled = false;
    });
  }

  bindButton('#subscribe', subscribe);
  bindButton('#unsubscribe', unsubscribe);
  document.addEventListener('visibilitychange', showState);
  await showState();
}

async function sendRequest(method, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch('subscription', { method, headers, body });
  if (!response.ok) throw new Error(`${method} subscription returned HTTP ${response.status}`);
}
