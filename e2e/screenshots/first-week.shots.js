/** The states that a new owner and a new staff member meet, and that no feature's tour reaches. */
const { randomUUID } = require('node:crypto');

const { getButton, getText, signIn } = require('../support/app');
const {
  addGoogleReview,
  callApi,
  callFakes,
  createLocation,
  createMember,
  waitForMail,
} = require('../support/backend');
const { openCase, postGuestFeedback, pressContactButton } = require('../support/feedback');
const { openLoyaltyTab } = require('../support/loyalty');
const { defineTour } = require('./capture');

const MAX_NEW_SUGGESTIONS = 5;
const REVIEW = { reviewerName: 'Ana Ruiz', stars: 2, text: 'The pizza was cold and very late.' };

const goBack = (page) => getButton(page, 'Back').click();
const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

defineTour('first week of an owner', async ({ page, capture }) => {
  const location = await createLocation();
  await signIn(page, await createMember([location]));
  await openTab(page, 'Needs reply');
  await getText(page, 'You’re all caught up').waitFor();
  await capture('reviews-caught-up');

  const googleReviewId = await addGoogleReview(location, REVIEW);
  await getButton(page, /^Ana Ruiz/).click();
  for (let count = 0; count < MAX_NEW_SUGGESTIONS; count += 1) {
    const response = page.waitForResponse('**/suggestions');
    await getButton(page, /^New suggestion/).click();
    await response;
  }
  await getText(page, 'Write your own').waitFor();
  await capture('review-suggestion-limit');

  await getButton(page, 'Edit').click();
  await page.getByLabel('Reply', { exact: true }).fill('We’re sorry, Ana.');
  await goBack(page);
  await capture('review-draft');
  await getButton(page, 'Approve & post').click();
  await capture('review-draft-dialog');
  await callFakes('DELETE', `/google/reviews/${googleReviewId}`);
  await getButton(page, 'Yes, post reply').click();
  await getText(page, /wasn’t posted|^You’re all caught up/)
    .first()
    .waitFor();

  await postGuestFeedback(location);
  await openCase(page);
  await pressContactButton(page, 'Call');
  await getText(page, 'In progress').first().waitFor();
  await capture('feedback-in-progress');
  await goBack(page);

  await openLoyaltyTab(page);
  await getButton(page, 'Create stamp card').click();
  await page.getByLabel('Reward', { exact: true }).fill('Free tiramisu');
  await goBack(page);
  await capture('discard-dialog');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Create card').click();
  await getButton(page, /^Invite a guest/).waitFor();
  await capture('loyalty-new');
  await getButton(page, /^Send update/).click();
  await capture('send-update-new');
  await goBack(page);
  await getButton(page, /^Find a guest/).click();
  await getText(page, 'No card holders yet').waitFor();
  await capture('find-guest-no-holders');
  await goBack(page);

  await getButton(page, 'Settings').click();
  await getButton(page, /^Latest weekly summary/).click();
  await getText(page, 'Your first summary is on its way').waitFor();
  await capture('weekly-summary-empty');
  await goBack(page);
  await getButton(page, /^Team/).click();
  await getText(page, 'Nobody yet').waitFor();
  await capture('team-new');
});

defineTour('first week of a staff member', async ({ page, capture }) => {
  const location = await createLocation({ isConnected: false });
  const owner = await createMember([location]);
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const invitation = { email: credentials.email, displayName: 'Marco Silva', role: 'staff' };
  await callApi('POST', `/locations/${location.id}/members`, invitation, owner.token);
  await page.goto((await waitForMail(credentials.email)).link);
  await page.getByLabel('New password').fill(credentials.password);
  await getButton(page, 'Save password').click();
  await getText(page, 'Your password is set').waitFor();

  await signIn(page, credentials);
  await getText(page, 'Google isn’t connected').waitFor();
  await capture('reviews-not-connected-staff');
  await openLoyaltyTab(page);
  await getText(page, 'No stamp card yet').waitFor();
  await capture('loyalty-empty-staff');
  await openTab(page, 'Reputation');
  await getText(page, 'No rating yet').waitFor();
  await capture('reputation-empty-staff');

  await page.route('**/me', (route) =>
    route.fulfill({ status: 401, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.reload();
  await getText(page, /^Your session has expired/).waitFor();
  await capture('sign-in-expired');
});
