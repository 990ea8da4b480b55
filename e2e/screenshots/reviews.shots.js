const [ownerAccount] = require('../../dev/accounts.json');
const { getButton, getText, signIn, switchLocation } = require('../support/app');
const { defineTour } = require('./capture');

defineTour('reviews of the seed', async ({ page, capture }) => {
  await page.goto(process.env.E2E_APP_URL);
  await getButton(page, 'Sign in').waitFor();
  await capture('sign-in');

  await signIn(page, ownerAccount);
  await getButton(page, /^Maya Keller/).waitFor();
  await capture('reviews');

  await getButton(page, /^Maya Keller/).click();
  await getText(page, 'Suggested reply').waitFor();
  await capture('review-needs-reply');

  await getButton(page, 'Edit').click();
  await capture('reply-editor');

  await page.reload();
  await getButton(page, /switch location/i).click();
  await capture('location-sheet');

  await page.reload();
  await switchLocation(page, 'Olivo Wharf');
  await getText(page, 'No reviews yet').waitFor();
  await capture('reviews-empty');
});
