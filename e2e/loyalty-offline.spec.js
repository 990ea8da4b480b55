const { expect, getButton, getText, submitSignIn, test } = require('./support/app');
const { createMember } = require('./support/backend');
const {
  createCardLocation,
  createHolder,
  getStampDots,
  openLoyaltyTab,
  scanCard,
  signInToLoyalty,
} = require('./support/loyalty');

const STAMPS_URL = /\/stamps$/;

async function openCounter(page) {
  const location = await createCardLocation();
  const holder = await createHolder(location);
  await signInToLoyalty(page, location.owner);
  await getText(page, 'Free pizza').waitFor();
  return { location, holder };
}

async function waitForEmptyQueue(page) {
  await page.waitForFunction(
    () => JSON.parse(localStorage.getItem('dinewick.stamp-queue')).entries.length === 0,
  );
}

test('a stamp added offline makes exactly one event after reconnecting', async ({
  page,
  context,
}) => {
  const { holder } = await openCounter(page);
  await context.setOffline(true);
  await scanCard(page, holder.qrContent);
  await getButton(page, '+1 stamp').click();
  await expect(getText(page, '1 to send')).toBeVisible();
  expect(await holder.listEvents()).toEqual([]);

  await context.setOffline(false);

  await waitForEmptyQueue(page);
  await expect(getStampDots(page, '1 of 10 stamps')).toBeVisible();
  expect(await holder.listEvents()).toEqual(['stamp 1']);
});

test('a stamp whose response was lost makes exactly one event', async ({ page }) => {
  const { holder } = await openCounter(page);
  async function loseResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(STAMPS_URL, loseResponse, { times: 1 });
  await scanCard(page, holder.qrContent);

  await getButton(page, '+1 stamp').click();

  await getText(page, '1 stamp added').waitFor();
  await waitForEmptyQueue(page);
  await expect(getStampDots(page, '1 of 10 stamps')).toBeVisible();
  expect(await holder.listEvents()).toEqual(['stamp 1']);
});

test('a restart in the middle of a request makes exactly one event', async ({ page }) => {
  const { holder } = await openCounter(page);
  await page.route(STAMPS_URL, (route) => route.fetch(), { times: 1 });
  await scanCard(page, holder.qrContent);
  await getButton(page, '+1 stamp').click();
  await expect.poll(holder.listEvents).toEqual(['stamp 1']);

  await page.reload();

  await waitForEmptyQueue(page);
  expect(await holder.listEvents()).toEqual(['stamp 1']);
});

test('a stamp kept at sign-out is sent by the next member of the location', async ({
  page,
  context,
}) => {
  const { location, holder } = await openCounter(page);
  const staff = await createMember([location], { role: 'staff', displayName: 'Marco Bianchi' });
  await context.setOffline(true);
  await scanCard(page, holder.qrContent);
  await getButton(page, '+1 stamp').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, /keeps 1 unsent stamp/)).toBeVisible();
  await getButton(page, 'Yes, sign out').click();
  await getButton(page, 'Sign in').waitFor();

  await context.setOffline(false);
  await submitSignIn(page, staff);

  await openLoyaltyTab(page);
  await scanCard(page, holder.qrContent);
  await expect(getText(page, /· Marco Bianchi$/)).toBeVisible();
  expect(await holder.listEvents()).toEqual(['stamp 1']);
});
