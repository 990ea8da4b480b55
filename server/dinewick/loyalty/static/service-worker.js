/** One card's service worker: it shows updates, and keeps the card available offline. */

const CARD_URL = self.registration.scope;
const ASSET_PATHS = [
  '/assets/pages.css',
  '/assets/plus-jakarta-sans.ttf',
  '/assets/loyalty/loyalty.css',
  '/assets/loyalty/card.css',
  '/assets/loyalty/card.js',
  '/assets/loyalty/notifications.js',
];
const CACHED_URLS = [CARD_URL, ...ASSET_PATHS.map((path) => new URL(path, CARD_URL).href)];
const NETWORK_TIMEOUT_MS = 3000;

async function fetchAndStore(request) {
  const response = await fetch(request);
  // The cache is gone once the card is removed, and must not be created again.
  if (response.ok && (await caches.has(CARD_URL))) {
    const cache = await caches.open(CARD_URL);
    await cache.put(request.url, response.clone());
  } else if (response.status === 404 && request.url === CARD_URL) {
    await removeCard();
  }
  return response;
}

/** Prefers the network, and returns the cached copy if that fails or is slow. */
async function fetchWithFallback(request) {
  const cachedResponse = await caches.match(request.url, { cacheName: CARD_URL });
  if (!cachedResponse) return fetchAndStore(request);
  return Promise.race([
    fetchAndStore(request).then(
      (response) => (response.status >= 500 ? cachedResponse : response),
      () => cachedResponse,
    ),
    new Promise((resolve) => setTimeout(resolve, NETWORK_TIMEOUT_MS, cachedResponse)),
  ]);
}

async function submitDeletion(request) {
  const response = await fetch(request);
  if (response.ok) await removeCard();
  return response;
}

async function removeCard() {
  await caches.delete(CARD_URL);
  await self.registration.unregister();
}

async function openCard() {
  const windows = await self.clients.matchAll({ type: 'window' });
  const cardWindow = windows.find(({ url }) => url === CARD_URL);
  await (cardWindow ? cardWindow.focus() : self.clients.openWindow(CARD_URL));
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(CARD_URL).then((cache) => cache.addAll(CACHED_URLS)));
});

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method === 'POST' && request.url === `${CARD_URL}delete`) {
    event.respondWith(submitDeletion(request));
  } else if (request.method === 'GET' && CACHED_URLS.includes(request.url)) {
    // A refresh by card.js has no destination. It must fail offline, so that the page says so.
    event.respondWith(request.destination ? fetchWithFallback(request) : fetchAndStore(request));
  }
});

self.addEventListener('push', (event) => {
  const { title, body, data, tag } = event.data.json();
  const options = { body: `${data.locationName}: ${body}`, tag, icon: '/assets/icon-512.png' };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openCard());
});
