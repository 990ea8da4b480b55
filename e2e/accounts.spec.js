const { expect, getButton, getText, signIn, switchLocation, test } = require('./support/app');
const { callApi, createLocation, createMember, waitForMail } = require('./support/backend');

async function signInToTwoLocations(page) {
  const locations = [
    await createLocation({ name: 'Alba East', reviews: [{ reviewerName: 'Edith East' }] }),
    await createLocation({ name: 'Alba West', reviews: [{ reviewerName: 'Walter West' }] }),
  ];
  await signIn(page, await createMember(locations));
  await getButton(page, /^Edith East/).waitFor();
}

test('a wrong password is refused', async ({ page }) => {
  const { email } = await createMember([]);

  await signIn(page, { email, password: 'not the password' });

  await expect(getText(page, 'Email or password is wrong')).toBeVisible();
});

test('a member without a location is told to add one', async ({ page }) => {
  await signIn(page, await createMember([]));

  await expect(
    getText(page, 'No location is linked to this account; add one on the web'),
  ).toBeVisible();
});

test('switching location shows the other location’s reviews', async ({ page }) => {
  await signInToTwoLocations(page);

  await switchLocation(page, 'Alba West');

  await expect(getButton(page, /^Walter West/)).toBeVisible();
  await expect(getButton(page, /^Edith East/)).toHaveCount(0);
});

test('a restart opens the last-used location', async ({ page }) => {
  await signInToTwoLocations(page);
  await switchLocation(page, 'Alba West');
  await getButton(page, /^Walter West/).waitFor();

  await page.reload();

  await expect(getButton(page, /^Walter West/)).toBeVisible();
});

test('a password set from the reset mail signs in', async ({ page }) => {
  const { email } = await createMember([await createLocation()]);
  await page.goto(process.env.E2E_APP_URL);
  await getButton(page, 'Forgot password?').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, /^Send/).click();

  await page.goto((await waitForMail(email)).link);
  await page.getByLabel('New password').fill(`${email} secret`);
  await getButton(page, 'Save password').click();
  await getText(page, 'Your password is set').waitFor();
  await signIn(page, { email, password: `${email} secret` });

  await expect(getText(page, 'No reviews yet')).toBeVisible();
});

test('an expired session returns to sign-in', async ({ page }) => {
  const member = await createMember([await createLocation()]);
  const loginResponse = page.waitForResponse(/\/auth\/login$/);
  await signIn(page, member);
  const { token } = await (await loginResponse).json();
  await getText(page, 'No reviews yet').waitFor();

  await callApi('POST', '/auth/logout', undefined, token);
  await page.reload();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
