const { randomUUID } = require('node:crypto');

const { expect, getButton, getText, signIn, test } = require('./support/app');
const { callApi, createLocation, createMember, waitForMail } = require('./support/backend');

test('an invited member sets a password and joins the team', async ({ page, context }) => {
  const email = `${randomUUID()}@example.com`;
  await signIn(page, await createMember([await createLocation()]));
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
  await getButton(page, 'Invite a member').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Léa Petit');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send invitation').click();
  await getText(page, /^Invited/).waitFor();

  const password = randomUUID();
  const mailPage = await context.newPage();
  await mailPage.goto((await waitForMail(email)).link);
  await mailPage.getByLabel('New password').fill(password);
  await getButton(mailPage, 'Save password').click();
  await getText(mailPage, 'Your password is set').waitFor();

  const { member } = await callApi('POST', '/auth/login', { email, password });
  expect(Object.values(member.locationRoles)).toEqual(['staff']);
});

test('a removed member’s open app moves to their other location', async ({ page }) => {
  const east = await createLocation({ name: 'Alba East' });
  const west = await createLocation({ name: 'Alba West', reviews: [{ reviewerName: 'Walter' }] });
  const owner = await createMember([east]);
  const staff = await createMember([east, west], { role: 'staff' });
  await signIn(page, staff);
  await getText(page, 'No reviews yet').waitFor();

  await callApi('DELETE', `/locations/${east.id}/members/${staff.id}`, undefined, owner.token);

  await expect(getButton(page, /^Walter/)).toBeVisible();
});
