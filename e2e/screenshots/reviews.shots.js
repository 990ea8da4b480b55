const [ownerAccount] = require('../../dev/accounts.json');
const { getButton, getText, openInBrowser, signIn, switchLocation } = require('../support/app');
const {
  callFakes,
  createLocation,
  createMember,
  setGoogleReplyFailure,
} = require('../support/backend');
const { defineTour } = require('./capture');

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const UNUSUAL_REVIEWS = [
  { reviewerName: null, stars: 3 },
  {
    reviewerName: 'ليلى الحسن',
    text: 'الطعام لذيذ جدا والخدمة ممتازة، سنعود قريبا بالتأكيد.',
    translatedText: 'The food is delicious and the service excellent. We will be back soon.',
  },
  { reviewerName: LONG_NAME, stars: 2, text: 'The pizza was cold and the waiter was rude.' },
];

defineTour('reviews of the seed', async ({ page, context, capture }) => {
  await signIn(page, ownerAccount);
  await getButton(page, /^Maya Keller/).waitFor();
  await capture('reviews');

  await getButton(page, /switch location/i).click();
  await capture('location-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, /^Jonas Berg/).click();
  await capture('review-published');
  await getButton(page, 'Back').click();

  await getButton(page, /^Maya Keller/).click();
  await getText(page, 'Suggested reply').waitFor();
  await capture('review-needs-reply');
  await getButton(page, 'Edit').click();
  await capture('reply-editor');
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await capture('review-offline');
  await getButton(page, 'Back').click();
  await capture('reviews-offline');
  await context.setOffline(false);

  await switchLocation(page, 'Olivo Wharf');
  await getText(page, 'No reviews yet').waitFor();
  await capture('reviews-empty');
});

defineTour('unusual reviews and failures', async ({ page, capture }) => {
  const name = 'Ristorante Pizzeria della Nonna Margherita';
  const location = await createLocation({ name, reviews: UNUSUAL_REVIEWS });
  await signIn(page, await createMember([location]));
  await getButton(page, /^Maximiliana/).waitFor();
  await capture('reviews-long-names');

  await getButton(page, /^ليلى/).click();
  await capture('review-right-to-left');
  await getButton(page, 'Back').click();

  await setGoogleReplyFailure(location, 500);
  await getButton(page, /^Maximiliana/).click();
  await getButton(page, 'Approve & post').click();
  await getButton(page, /^Maximiliana.*Failed/).click();
  await capture('review-failed');

  await setGoogleReplyFailure(location, 429);
  await getButton(page, 'Retry').click();
  await getButton(page, /^Maximiliana.*Posting/).click();
  await capture('review-posting');
});

defineTour('reply editor refusals', async ({ page, capture }) => {
  const review = { reviewerName: 'Maya Keller', stars: 5, text: 'The truffle risotto was superb.' };
  const location = await createLocation({ reviews: [review] });
  await signIn(page, await createMember([location]));
  await getButton(page, /^Maya Keller/).click();
  await getButton(page, 'Edit').click();
  const replyField = page.getByLabel('Reply', { exact: true });
  await replyField.fill('Grazie mille! 🍕🍝🍷 '.repeat(160));
  await getText(page, /^Google allows/).waitFor();
  await capture('reply-editor-byte-limit');

  await replyField.fill('Thank you, Maya! See you soon.');
  const edit = { stars: 2, text: 'On a second visit the risotto was cold.' };
  await callFakes('PATCH', `/google/reviews/${location.googleReviewIds[0]}`, edit);
  await getText(page, edit.text).last().waitFor();
  await getButton(page, 'Post reply').click();
  await getText(page, 'This review has changed').waitFor();
  await capture('reply-editor-conflict');

  await getButton(page, 'Discard draft').click();
  await capture('reply-discard-dialog');
  await getButton(page, 'Yes, discard').click();
});

defineTour('Google connection banners', async ({ page, capture }) => {
  // The fake's import ends too soon to capture, and its revocation affects every location.
  const setConnectionStatus = (status) =>
    page.route('**/google-connection', (route) =>
      route.fulfill({ json: { status }, headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
  await setConnectionStatus('importing');
  await signIn(page, await createMember([await createLocation()]));
  await getText(page, 'Importing your Google reviews').waitFor();
  await capture('reviews-importing');

  await setConnectionStatus('lost');
  await page.evaluate(() => localStorage.clear());
  await signIn(page, ownerAccount);
  await getButton(page, 'Reconnect').waitFor();
  await capture('reviews-connection-lost');
});

defineTour('reviews as staff', async ({ page, capture }) => {
  const location = await createLocation({ reviews: UNUSUAL_REVIEWS });
  await signIn(page, await createMember([location], { role: 'staff' }));
  await getButton(page, /^A Google user/).click();
  await capture('review-staff');
});

defineTour('reviews loading and error', async ({ page, capture }) => {
  const pendingRoutes = [];
  await page.route(/\/reviews\?/, (route) => pendingRoutes.push(route));
  await signIn(page, await createMember([await createLocation()]));
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await capture('reviews-loading');

  const sendError = (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await page.route(/\/reviews\?/, sendError);
  await Promise.all(pendingRoutes.map(sendError));
  await getButton(page, 'Try again').waitFor();
  await capture('reviews-error');
});

defineTour('connecting Google', async ({ page, capture }) => {
  await signIn(page, await createMember([await createLocation({ isConnected: false })]));
  await getButton(page, 'Connect').waitFor();
  await capture('reviews-not-connected');

  const browserPage = await openInBrowser(page, getButton(page, 'Connect'));
  await getButton(browserPage, 'Allow').click();
  await browserPage.getByLabel('Olivo Riverside').check();
  await capture('page-google-listing', { target: browserPage });
});
