/** Test data and steps for the Loyalty tab. The camera is the fake in `dev/fakeCamera.jsx`. */
const { randomUUID } = require('node:crypto');

const jsQR = require('jsqr');
const { PNG } = require('pngjs');

const { getButton, signIn } = require('./app');
const { callApi, createLocation, createMember } = require('./backend');

const MAX_STAMP_AMOUNT = 5;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates a location with a card and an owner. `callAsOwner(method, path, body)` calls the API. */
async function createCardLocation({ name, stampsRequired = 10, rewardName = 'Free pizza' } = {}) {
  const location = await createLocation({ name });
  const owner = await createMember([location]);
  const callAsOwner = (method, path, body) => callApi(method, path, body, owner.token);
  const { card } = await callAsOwner('PUT', `/locations/${location.id}/card`, {
    stampsRequired,
    rewardName,
  });
  return { ...location, owner, card, callAsOwner };
}

/** Creates a holder who was given `stamps` a day ago. */
async function createHolder(location, { name = 'Priya Nair', stamps = 0 } = {}) {
  const holder = await callApi('POST', `/e2e/locations/${location.id}/holders`, { name });
  for (let remaining = stamps; remaining > 0; remaining -= MAX_STAMP_AMOUNT) {
    await location.callAsOwner('POST', `/holders/${holder.id}/stamps`, {
      amount: Math.min(remaining, MAX_STAMP_AMOUNT),
      clientId: randomUUID(),
      at: new Date(Date.now() - DAY_MS).toISOString(),
    });
  }
  return {
    ...holder,
    qrContent: `dinewick:card:${location.id}:${holder.code}`,
    async getBalance() {
      const response = await location.callAsOwner('GET', `/holders/${holder.id}`);
      return { stamps: response.stamps, rewardsAvailable: response.rewardsAvailable };
    },
    /** Returns the ledger, newest first, as strings such as "stamp 2". */
    async listEvents() {
      const { items } = await location.callAsOwner('GET', `/holders/${holder.id}/events`);
      return items.map(({ type, amount }) => `${type} ${amount}`);
    },
  };
}

async function createPastUpdate(location, { hours, ...update }) {
  const { id } = await location.callAsOwner('POST', `/locations/${location.id}/updates`, update);
  await callApi('POST', `/e2e/updates/${id}/backdate`, { hours });
}

function openLoyaltyTab(page) {
  return page.getByRole('tab', { name: /^Loyalty/ }).click();
}

/** Signs in with the camera permission in `cameraPermission`, and opens the Loyalty tab. */
async function signInToLoyalty(page, member, cameraPermission = 'granted') {
  await page.addInitScript((permission) => {
    globalThis.dinewickCamera = { permission };
  }, cameraPermission);
  await signIn(page, member);
  await openLoyaltyTab(page);
}

/** Waits for the scanner, then holds a QR code with `content` in front of it. */
async function showToCamera(page, content) {
  await page.waitForFunction(() => globalThis.dinewickCamera.scan !== undefined);
  await page.evaluate((scanned) => globalThis.dinewickCamera.scan(scanned), content);
}

/** Starts on the Loyalty tab. */
async function scanCard(page, content) {
  await getButton(page, 'Scan').click();
  await showToCamera(page, content);
}

/** `label` is such as "9 of 10 stamps". */
function getStampDots(page, label) {
  return page.getByRole('img', { name: label, exact: true });
}

/** Returns the content of the QR code in a screenshot of `page`, or undefined without one. */
async function decodeQrCode(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function fillUpdate(page, { title, body }) {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await page.getByLabel('Message', { exact: true }).fill(body);
}

module.exports = {
  createCardLocation,
  createHolder,
  createPastUpdate,
  decodeQrCode,
  fillUpdate,
  getStampDots,
  openLoyaltyTab,
  scanCard,
  showToCamera,
  signInToLoyalty,
};
