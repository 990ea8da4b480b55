const { randomUUID } = require('node:crypto');

const [ownerAccount] = require('../../dev/accounts.json');
const { getButton, getText, signIn, submitSignIn } = require('../support/app');
const { callApi, createLocation, createMember, waitForMail } = require('../support/backend');
const { defineTour } = require('./capture');

async function captureMail(page, capture, name, mail) {
  await page.goto('about:blank');
  await page.setContent(mail.html);
  await capture(name);
}

defineTour('sign-in and passwords', async ({ page, capture }) => {
  const member = await createMember([]);
  await page.goto(process.env.E2E_APP_URL);
  await getButton(page, 'Sign in').waitFor();
  await capture('sign-in');

  await submitSignIn(page, { ...member, password: 'not the password' });
  await getText(page, 'Email or password is wrong').waitFor();
  await capture('sign-in-refused');

  await getButton(page, 'Forgot password?').click();
  await capture('forgot-password');
  await getButton(page, 'Send reset link').click();
  await getText(page, 'Check your email').waitFor();
  await capture('forgot-password-sent');

  await signIn(page, member);
  await getText(page, /No location is linked/).waitFor();
  await capture('no-location');

  const mail = await waitForMail(member.email);
  await captureMail(page, capture, 'mail-password-reset', mail);
  await page.goto(mail.link);
  await capture('page-password');
  await page.getByLabel('New password').fill(randomUUID());
  await getButton(page, 'Save password').click();
  await capture('page-password-set');
  await page.goto(mail.link);
  await capture('page-link-expired');
});

defineTour('team', async ({ page, capture }) => {
  const location = await createLocation();
  const owner = await createMember([location]);
  await createMember([location], { role: 'staff', displayName: 'Marco Silva' });
  const email = `maximiliana.${randomUUID().slice(0, 8)}@example.com`;
  const displayName = 'Maximiliana Featherstonehaugh-Cholmondeley';
  const invitation = { email, displayName, role: 'staff' };
  await callApi('POST', `/locations/${location.id}/members`, invitation, owner.token);
  await signIn(page, owner);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
  await getText(page, /^Invited/).waitFor();
  await capture('team');

  await getButton(page, /^Maximiliana/).click();
  await capture('team-member-sheet');
  await getButton(page, 'Remove from team').click();
  await capture('team-remove-dialog');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Invite a member').click();
  await getButton(page, 'Send invitation').click();
  await capture('team-invite-errors');

  await captureMail(page, capture, 'mail-invitation', await waitForMail(email));
});

defineTour('crash', async ({ page, capture }) => {
  // A row without its fields throws while it renders.
  await page.route('**/locations/*/members', (route) =>
    route.fulfill({ json: { items: [null] }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await signIn(page, ownerAccount);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
  await getText(page, 'Something went wrong').waitFor();
  await capture('crash');
});

defineTour('weekly summary', async ({ page, capture }) => {
  await signIn(page, ownerAccount);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Latest weekly summary/).click();
  await getText(page, 'Stamps given').waitFor();
  await capture('weekly-summary');

  await captureMail(page, capture, 'mail-weekly-summary', await waitForMail(ownerAccount.email));
});
