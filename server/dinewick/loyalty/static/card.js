/** Keeps the card page's stamps current. The page is complete without this script. */
import { initNotifications } from './notifications.js';

const POLL_INTERVAL_MS = 5000;
// Long enough for a guest to watch the stamp arrive at the counter.
const POLL_DURATION_MS = 2 * 60 * 1000;

let pollDeadline = 0;

function replaceLiveRegions(freshDocument) {
  for (const region of document.querySelectorAll('[data-live]')) {
    const freshRegion = freshDocument.getElementById(region.id);
    if (freshRegion.textContent === region.textContent) continue;
    const previousCount = region.querySelectorAll('.dot-filled').length;
    const newDots = [...freshRegion.querySelectorAll('.dot-filled')].slice(previousCount);
    newDots.forEach((dot) => dot.classList.add('dot-new'));
    region.replaceChildren(...freshRegion.childNodes);
  }
}

async function refreshCard() {
  const response = await fetch('./').catch(() => null);
  document.getElementById('offline-note').hidden = response !== null;
  if (response?.status === 404) {
    location.reload();
  } else if (response?.ok) {
    replaceLiveRegions(new DOMParser().parseFromString(await response.text(), 'text/html'));
  }
}

function resumePolling() {
  if (document.hidden) return;
  pollDeadline = Date.now() + POLL_DURATION_MS;
  refreshCard();
}

setInterval(() => {
  if (!document.hidden && Date.now() < pollDeadline) refreshCard();
}, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', resumePolling);
window.addEventListener('pageshow', resumePolling);
window.addEventListener('online', resumePolling);

// Browsers offer service workers only over HTTPS and on localhost.
if ('serviceWorker' in navigator) {
  const registration = await navigator.serviceWorker.register('service-worker.js');
  const section = document.getElementById('notifications');
  if (section && registration.pushManager) await initNotifications(section);
}
