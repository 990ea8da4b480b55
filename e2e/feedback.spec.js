const path = require('node:path');

const { expect, getButton, getText, signIn, test } = require('./support/app');
const { callApi, createLocation, createMember } = require('./support/backend');
const {
  fillGuestForm,
  getGuestPageUrl,
  getNewestCase,
  openCase,
  openFeedbackTab,
  postGuestFeedback,
  pressContactButton,
  sendGuestFeedback,
} = require('./support/feedback');

const PHOTO_FILE = path.join(__dirname, '../src/assets/icon.png');

/** A guest writes on the page, then a member opens the case in the app. */
async function openGuestCase(page, fields, role = 'owner') {
  const location = await createLocation();
  const member = await createMember([location], { role });
  await sendGuestFeedback(page, location, fields);
  await signIn(page, member);
  await openCase(page);
  return { location, getCase: () => getNewestCase(location, member) };
}

test('Call moves a case to in progress, and Close case closes it', async ({ page }) => {
  const { getCase } = await openGuestCase(page);

  expect(await pressContactButton(page, 'Call')).toBe('tel:+442079460123');
  await expect.poll(getCase).toMatchObject({ status: 'in_progress', closedAt: null });
  await getButton(page, 'Close case').click();
  await getButton(page, 'Yes, close case').click();

  await expect(getText(page, 'Closed by Sofia Conti')).toBeVisible();
  expect(await getCase()).toMatchObject({ status: 'closed', closedAt: expect.any(String) });
});

test('a case without a phone number hides Call and WhatsApp', async ({ page }) => {
  await openGuestCase(page, { phone: '' });

  await expect(getText(page, 'daniel@example.com')).toBeVisible();
  await expect(getButton(page, /^(Call|WhatsApp)$/)).toHaveCount(0);
});

test('an offline WhatsApp message by staff is recorded on reconnect', async ({ page, context }) => {
  const { getCase } = await openGuestCase(page, {}, 'staff');
  await context.setOffline(true);
  await getText(page, /^Offline/).waitFor();

  expect(await pressContactButton(page, 'WhatsApp')).toContain('https://wa.me/442079460123?text=');
  await context.setOffline(false);

  await expect.poll(getCase).toMatchObject({ status: 'in_progress' });
});

test('a new case appears in the open list without a refresh', async ({ page }) => {
  const location = await createLocation();
  await signIn(page, await createMember([location]));
  await openFeedbackTab(page);
  await getText(page, 'No open cases').waitFor();

  await postGuestFeedback(location);

  await expect(getButton(page, /^Daniel Roth.*Unread/)).toBeVisible();
});

test('notes typed offline are merged with a colleague’s', async ({ page, context }) => {
  const { location, getCase } = await openGuestCase(page);
  const { token } = await createMember([location], { role: 'staff' });
  await context.setOffline(true);
  await page.getByLabel('Notes', { exact: true }).pressSequentially('Ask the kitchen.');
  const change = { notes: 'Called twice.', notesVersion: 0 };
  await callApi('PATCH', `/feedback/${(await getCase()).id}`, change, token);
  await context.setOffline(false);

  await getButton(page, 'Keep both').click();

  await expect.poll(getCase).toMatchObject({ notes: 'Called twice.\nAsk the kitchen.' });
});

test('a guest’s photo opens full screen', async ({ page }) => {
  await openGuestCase(page, { photo: PHOTO_FILE });

  await getButton(page, 'Open the guest’s photo').click();

  await expect(getButton(page, 'Close photo')).toBeVisible();
  const photo = page.getByRole('img', { name: 'The guest’s photo' }).last();
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
});

test('markup typed by a guest is shown as text', async ({ page }) => {
  await openGuestCase(page, { message: '<b>Cold</b> soup &amp; bread' });

  await expect(getText(page, '<b>Cold</b> soup &amp; bread')).toBeVisible();
});

test.describe('the guest page without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('keeps the text after a 20 MB photo, and then sends it', async ({ page }) => {
    await page.goto(getGuestPageUrl(await createLocation()));
    const photo = { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(20_000_000) };
    await fillGuestForm(page, { photo });
    await getButton(page, 'Send feedback').click();
    await expect(page.getByRole('alert')).toContainText('larger than 15 MB');

    await getButton(page, 'Send feedback').click();

    await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  });

  test('lets the arrow keys choose a rating', async ({ page }) => {
    await page.goto(getGuestPageUrl(await createLocation()));

    for (const key of ['Tab', 'ArrowRight', 'ArrowRight']) await page.keyboard.press(key);

    await expect(page.getByRole('radio', { name: '3 out of 5, Okay' })).toBeChecked();
  });
});
