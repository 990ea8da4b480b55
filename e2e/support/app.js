/** The `test` of every spec, and steps in the app that many specs share. */
const { expect, test: baseTest } = require('@playwright/test');

const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await page.addInitScript((apiUrl) => {
      globalThis.DINEWICK_API_URL = apiUrl;
    }, process.env.E2E_API_URL);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens under the top one stay mounted, so only visible matches count. */
function getText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

/** Presses a control that opens a link outside the app, and returns the page that it opens. */
async function openInBrowser(page, control) {
  const browserPage = page.context().waitForEvent('page');
  await control.click();
  return browserPage;
}

async function submitSignIn(page, { email, password }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

async function signIn(page, credentials) {
  await page.goto(process.env.E2E_APP_URL);
  await submitSignIn(page, credentials);
}

async function switchLocation(page, name) {
  await getButton(page, /switch location/i).click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

module.exports = {
  expect,
  getButton,
  getText,
  openInBrowser,
  signIn,
  submitSignIn,
  switchLocation,
  test,
};
