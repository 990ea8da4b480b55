const { default: AxeBuilder } = require('@axe-core/playwright');

const { expect, getButton, getText, test } = require('./support/app');
const { callApi, createLocation, createMember, waitForMail } = require('./support/backend');
const { fillGuestForm, getGuestPageUrl } = require('./support/feedback');
const { createCardLocation } = require('./support/loyalty');

// A transition between the two colour schemes would be measured halfway.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Runs all of axe's default rules on the current page, in light and in dark. */
async function expectNoViolations(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(findings, `${await page.title()} in ${colorScheme}`).toEqual([]);
  }
}

/** Submits a form with the button `name`, and waits for the server's validation error. */
async function submitInvalidForm(page, name) {
  await page.locator('form').evaluate((form) => (form.noValidate = true));
  await getButton(page, name).click();
  await page.locator('.error').first().waitFor();
}

async function joinCard(page) {
  const location = await createCardLocation();
  await page.goto(location.card.joinUrl);
  await page.getByLabel('Name').fill('Priya Nair');
  await getButton(page, 'Get my card').click();
  await getText(page, '10 stamps to go').waitFor();
  return location;
}

test('the feedback form and its thanks page have no violation', async ({ page }) => {
  await page.goto(getGuestPageUrl(await createCardLocation()));
  await expectNoViolations(page);

  await submitInvalidForm(page, 'Send feedback');
  await expectNoViolations(page);

  await fillGuestForm(page);
  await getButton(page, 'Send feedback').click();
  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
  await expectNoViolations(page);
});

test('the join form has no violation', async ({ page }) => {
  await page.goto((await createCardLocation()).card.joinUrl);
  await expectNoViolations(page);

  await submitInvalidForm(page, 'Get my card');
  await expectNoViolations(page);
});

test('the card page has no violation, new or with a reward and an update', async ({ page }) => {
  const { id, callAsOwner } = await joinCard(page);
  await expectNoViolations(page);

  const { items } = await callAsOwner('GET', `/locations/${id}/holders`);
  for (const clientId of ['first', 'second', 'third']) {
    const stamps = { amount: 4, clientId: `${id}-${clientId}` };
    await callAsOwner('POST', `/holders/${items[0].id}/stamps`, stamps);
  }
  await callAsOwner('POST', `/locations/${id}/updates`, { title: 'Open late', body: 'Until 12.' });
  await getText(page, 'Open late').waitFor();
  await page.locator('summary').click();
  await expectNoViolations(page);
});

test('the lost-link form and its confirmation have no violation', async ({ page }) => {
  await page.goto((await createCardLocation()).card.joinUrl);
  await page.getByRole('link', { name: 'I already have a card' }).click();
  await getButton(page, 'Email my link').waitFor();
  await expectNoViolations(page);

  await submitInvalidForm(page, 'Email my link');
  await expectNoViolations(page);

  await page.getByLabel('Email').fill(`${test.info().testId}@example.com`);
  await getButton(page, 'Email my link').click();
  await getButton(page, 'Email my link').waitFor({ state: 'detached' });
  await expectNoViolations(page);
});

test('the pages of a card’s deletion have no violation', async ({ page }) => {
  await joinCard(page);
  const cardUrl = page.url();
  await page.getByRole('link', { name: 'Delete my card' }).click();
  await getButton(page, 'Delete my card').waitFor();
  await expectNoViolations(page);

  await getButton(page, 'Delete my card').click();
  await getText(page, 'Your card is deleted').waitFor();
  await expectNoViolations(page);

  await page.goto(cardUrl);
  await expectNoViolations(page);
});

test('the set-password form and its result have no violation', async ({ page }) => {
  const { email } = await createMember([]);
  await callApi('POST', '/auth/password-reset', { email });
  await page.goto((await waitForMail(email)).link);
  await expectNoViolations(page);

  await submitInvalidForm(page, 'Save password');
  await expectNoViolations(page);

  await page.getByLabel('New password').fill(test.info().testId);
  await getButton(page, 'Save password').click();
  await getButton(page, 'Save password').waitFor({ state: 'detached' });
  await expectNoViolations(page);
});

test('the choice of a Google listing has no violation', async ({ page }) => {
  const location = await createLocation({ isConnected: false });
  // With a second listing, none is preselected.
  await createLocation({ isConnected: false });
  const { token } = await createMember([location]);
  const linkPath = `/locations/${location.id}/google-connection/link`;
  await page.goto((await callApi('POST', linkPath, undefined, token)).url);
  await getButton(page, 'Allow').click();
  await getButton(page, 'Connect this listing').waitFor();
  await expectNoViolations(page);

  await submitInvalidForm(page, 'Connect this listing');
  await expectNoViolations(page);
});
