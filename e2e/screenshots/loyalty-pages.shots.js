const { randomUUID } = require('node:crypto');

const { getButton, getText } = require('../support/app');
const {
  callApi,
  callFakes,
  createLocation,
  createMember,
  waitForMail,
} = require('../support/backend');
const { defineTour } = require('./capture');

const FULL_PAGE = { fullPage: true };

async function createCard(locationName, rule) {
  const location = await createLocation({ name: locationName, isConnected: false });
  const { token } = await createMember([location]);
  const callAsOwner = (method, path, body) => callApi(method, path, body, token);
  const locationPath = `/locations/${location.id}`;
  const { card } = await callAsOwner('PUT', `${locationPath}/card`, rule);
  return {
    joinUrl: card.joinUrl,
    sendUpdate: (update) => callAsOwner('POST', `${locationPath}/updates`, update),
    async stampNewestHolder(...amounts) {
      const { items } = await callAsOwner('GET', `${locationPath}/holders`);
      for (const amount of amounts) {
        const stamp = { amount, clientId: randomUUID() };
        await callAsOwner('POST', `/holders/${items[0].id}/stamps`, stamp);
      }
    },
  };
}

async function submitJoinForm(page, name, email) {
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Get my card').click();
}

/** Headless Chromium has no push service, so the page gets a subscription of the fake one. */
async function installFakePushManager(page) {
  const subscription = await callFakes('POST', '/push/web-push/subscriptions');
  await page.addInitScript((values) => {
    const { Notification, PushManager } = globalThis;
    let current = null;
    Object.defineProperty(Notification, 'permission', { value: 'default' });
    Notification.requestPermission = async () => 'granted';
    PushManager.prototype.getSubscription = async () => current;
    PushManager.prototype.subscribe = async () => {
      current = { ...values, unsubscribe: async () => (current = null) };
      return current;
    };
  }, subscription);
}

defineTour('loyalty guest pages', async ({ page, context, capture }) => {
  const rule = { stampsRequired: 10, rewardName: 'Free pizza of your choice' };
  const card = await createCard('Trattoria Alba', rule);
  const email = `priya.${randomUUID().slice(0, 4)}@example.com`;
  await installFakePushManager(page);

  await page.goto(card.joinUrl);
  await capture('guest-join', FULL_PAGE);
  await submitJoinForm(page, ' ', 'priya@example');
  await capture('guest-join-errors', FULL_PAGE);
  await submitJoinForm(page, 'Priya Nair', email);
  await getButton(page, 'Turn on notifications').waitFor();
  await capture('guest-card-new', FULL_PAGE);
  const cardUrl = page.url();

  await card.stampNewestHolder(5, 5, 3);
  await card.sendUpdate({
    title: 'Double stamps on Tuesdays',
    body: 'Join us any Tuesday this month and every pizza earns two stamps.',
  });
  await getText(page, 'Double stamps on Tuesdays').waitFor();
  await getButton(page, 'Turn on notifications').click();
  await getButton(page, 'Turn off notifications').waitFor();
  await page.locator('summary').click();
  await capture('guest-card-reward', FULL_PAGE);

  await context.setOffline(true);
  await page.reload();
  await getText(page, /You’re offline/).waitFor();
  await getButton(page, 'Turn on notifications').click();
  await page.getByRole('alert').waitFor();
  await capture('guest-card-offline', FULL_PAGE);
  await context.setOffline(false);

  await page.goto(card.joinUrl);
  await page.getByRole('link', { name: 'I already have a card' }).click();
  await capture('guest-lost-link', FULL_PAGE);
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Email my link').click();
  await capture('guest-link-sent', FULL_PAGE);

  await page.goto(cardUrl);
  await page.getByRole('link', { name: 'Delete my card' }).click();
  await capture('guest-card-delete', FULL_PAGE);
  await getButton(page, 'Delete my card').click();
  await getText(page, 'Your card is deleted').waitFor();
  await capture('guest-card-deleted', FULL_PAGE);
  await page.goto(cardUrl);
  await capture('guest-card-gone', FULL_PAGE);

  await page.goto('about:blank');
  await page.setContent((await waitForMail(email)).html);
  await capture('mail-card-link', FULL_PAGE);
});

defineTour('loyalty guest pages with long text', async ({ page, capture }) => {
  const card = await createCard('The Old Coach House Kitchen & Wine Rooms', {
    stampsRequired: 20,
    rewardName: 'A three-course dinner for two with a bottle of house wine',
  });
  await page.addInitScript(() => delete globalThis.ServiceWorkerRegistration.prototype.pushManager);

  await page.goto(card.joinUrl);
  await capture('guest-join-long', FULL_PAGE);
  await submitJoinForm(page, 'Maximiliana Featherstonehaugh-Cholmondeley', '');
  await getText(page, '20 stamps to go').waitFor();
  await card.stampNewestHolder(5, 5, 2);
  await card.sendUpdate({ title: 'قائمة جديدة', body: 'جربوا أطباقنا الجديدة هذا الأسبوع!' });
  await page.reload();
  await capture('guest-card-long', FULL_PAGE);
});
