const { expect, getButton, getText, switchLocation, test } = require('./support/app');
const { createLocation, createMember } = require('./support/backend');
const {
  createCardLocation,
  createHolder,
  createPastUpdate,
  decodeQrCode,
  fillUpdate,
  getStampDots,
  scanCard,
  signInToLoyalty,
} = require('./support/loyalty');

const UPDATE = { title: 'Truffle week', body: 'Fresh truffles on every pizza until Sunday.' };

async function openHolder(page, holderFields) {
  const location = await createCardLocation();
  const holder = await createHolder(location, holderFields);
  await signInToLoyalty(page, location.owner);
  await scanCard(page, holder.qrContent);
  await page.getByRole('heading', { name: 'Priya Nair' }).waitFor();
  return holder;
}

async function sendUpdate(page) {
  await getButton(page, /^Send update/).click();
  await fillUpdate(page, UPDATE);
  await getButton(page, 'Send').click();
  await getButton(page, 'Yes, send update').click();
}

test('the tenth stamp earns a reward, which can be redeemed', async ({ page }) => {
  const holder = await openHolder(page, { stamps: 9 });

  await getButton(page, '+1 stamp').click();
  await expect(getStampDots(page, '0 of 10 stamps')).toBeVisible();
  await expect(getText(page, '1 reward')).toBeVisible();
  await expect.poll(holder.getBalance).toEqual({ stamps: 0, rewardsAvailable: 1 });
  await getButton(page, 'Redeem reward').click();

  await expect(getText(page, '0 rewards')).toBeVisible();
  expect(await holder.getBalance()).toEqual({ stamps: 0, rewardsAvailable: 0 });
});

test('the QR code on a new guest’s card page stamps that card', async ({ page, context }) => {
  const location = await createCardLocation();
  const guestPage = await context.newPage();
  await guestPage.goto(location.card.joinUrl);
  await guestPage.getByLabel('Name').fill('Tom Hale');
  await getButton(guestPage, 'Get my card').click();
  await guestPage.getByRole('img', { name: /^QR code/ }).waitFor();
  const qrContent = await decodeQrCode(guestPage);
  await signInToLoyalty(page, await createMember([location], { role: 'staff' }));

  await scanCard(page, qrContent);
  await getButton(page, '+1 stamp').click();

  await expect(page.getByRole('heading', { name: 'Tom Hale' })).toBeVisible();
  await expect(getText(page, /· Sofia Conti$/)).toBeVisible();
  await guestPage.reload();
  await expect(guestPage.getByText('9 more stamps to go')).toBeVisible();
});

test('the invitation’s QR code holds the join page’s address, also in dark mode', async ({
  page,
}) => {
  const location = await createCardLocation();
  await page.emulateMedia({ colorScheme: 'dark' });
  await signInToLoyalty(page, location.owner);

  await getButton(page, /^Invite a guest/).click();

  await expect.poll(() => decodeQrCode(page)).toBe(location.card.joinUrl);
});

test('Undo takes back a stamp and the reward that it earned', async ({ page }) => {
  const holder = await openHolder(page, { stamps: 9 });
  await getButton(page, '+1 stamp').click();
  await getText(page, '1 stamp · 1 reward earned').waitFor();

  await getButton(page, 'Undo last action').click();

  await expect(getStampDots(page, '9 of 10 stamps')).toBeVisible();
  expect(await holder.getBalance()).toEqual({ stamps: 9, rewardsAvailable: 0 });
});

test('a double tap on Redeem reward redeems one of two rewards', async ({ page }) => {
  const holder = await openHolder(page, { stamps: 20 });

  await getButton(page, 'Redeem reward').dblclick();

  await expect(getText(page, '1 reward')).toBeVisible();
  expect(await holder.getBalance()).toEqual({ stamps: 0, rewardsAvailable: 1 });
});

test('a guest without their phone is found by name', async ({ page }) => {
  const location = await createCardLocation();
  await createHolder(location, { name: 'Zoë Martin', stamps: 3 });
  await createHolder(location, { name: 'Priya Nair' });
  await signInToLoyalty(page, location.owner);
  await getButton(page, /^Find a guest/).click();
  await getButton(page, /^Priya Nair/).waitFor();

  await page.getByLabel('Guest’s name').fill('zoe');
  await getButton(page, /^Priya Nair/).waitFor({ state: 'hidden' });
  await getButton(page, /^Zoë Martin/).click();

  await expect(getStampDots(page, '3 of 10 stamps')).toBeVisible();
});

test('with the camera denied, Scan shows the explanation and takes a typed code', async ({
  page,
}) => {
  const location = await createCardLocation();
  const { code } = await createHolder(location);
  await signInToLoyalty(page, location.owner, 'denied');

  await getButton(page, 'Scan').click();
  await expect(getText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await page.getByLabel('Card code').fill(` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await getButton(page, 'Open card').click();

  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();
});

test('an unknown code reads "Card not found for this location"', async ({ page }) => {
  const location = await createCardLocation();
  await signInToLoyalty(page, location.owner);

  await scanCard(page, `dinewick:card:${location.id}:ABCDEF`);

  await expect(getText(page, 'Card not found for this location')).toBeVisible();
});

test('staff can scan but have no Send update', async ({ page }) => {
  const location = await createCardLocation();

  await signInToLoyalty(page, await createMember([location], { role: 'staff' }));

  await expect(getButton(page, /^Invite a guest/)).toBeVisible();
  await expect(getButton(page, 'Scan')).toBeVisible();
  await expect(getButton(page, /^Send update/)).toHaveCount(0);
});

test('switching location shows the other location’s card', async ({ page }) => {
  const alba = await createCardLocation({ name: 'Alba', rewardName: 'Free pizza' });
  const bruno = await createCardLocation({ name: 'Bruno', rewardName: 'Free coffee' });
  await signInToLoyalty(page, await createMember([alba, bruno]));
  await expect(getText(page, 'Free pizza')).toBeVisible();

  await switchLocation(page, 'Bruno');

  await expect(getText(page, 'Free coffee')).toBeVisible();
  await expect(getText(page, 'Free pizza')).toHaveCount(0);
});

test('an owner creates the card of a location that has none', async ({ page }) => {
  await signInToLoyalty(page, await createMember([await createLocation()]));

  await getButton(page, 'Create stamp card').click();
  await page.getByLabel('Reward', { exact: true }).fill('Free tiramisu');
  await getButton(page, 'Fewer stamps').click();
  await getButton(page, 'Create card').click();

  await expect(getButton(page, 'Scan')).toBeVisible();
  await expect(getText(page, 'Free tiramisu')).toBeVisible();
  await expect(getText(page, '9 stamps needed')).toBeVisible();
});

test('a toast stays above the Scan button', async ({ page }) => {
  const location = await createCardLocation();
  await signInToLoyalty(page, location.owner);

  await getButton(page, 'Edit card').click();
  await page.getByLabel('Reward', { exact: true }).fill('Free tiramisu');
  await getButton(page, 'Save card').click();

  await expect(async () => {
    const toast = await getText(page, 'Stamp card saved').boundingBox();
    const button = await getButton(page, 'Scan').boundingBox();
    expect(toast.y + toast.height).toBeLessThan(button.y);
  }).toPass({ timeout: 20_000 });
});

test('a sent update is listed with its status', async ({ page }) => {
  await signInToLoyalty(page, (await createCardLocation()).owner);

  await sendUpdate(page);

  await expect(getText(page, 'Sent')).toBeVisible();
  await expect(getText(page, 'Truffle week')).toBeVisible();
});

test('an update 2 hours after the last reads "One update per 24 hours"', async ({ page }) => {
  const location = await createCardLocation();
  await createPastUpdate(location, { title: 'Open late', body: 'Until midnight.', hours: 2 });
  await signInToLoyalty(page, location.owner);

  await sendUpdate(page);

  await expect(getText(page, 'One update per 24 hours')).toBeVisible();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Truffle week');
});
