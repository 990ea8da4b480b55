const [ownerAccount, staffAccount] = require('../../dev/accounts.json');
const { getButton, getText, signIn, switchLocation } = require('../support/app');
const { createLocation, createMember } = require('../support/backend');
const { addPeer, buildMonthReviews, openReplyStyle, openTab } = require('../support/reputation');
const { defineTour } = require('./capture');

const LONG_NAME = 'Ristorante Pizzeria Bella Vista del Lago';

async function openReputation(page, account) {
  await signIn(page, account);
  await openTab(page, 'Reputation');
}

defineTour('reputation of the seed', async ({ page, context, capture }) => {
  await openReputation(page, ownerAccount);
  await getButton(page, 'All topics').waitFor();
  await capture('reputation');

  await getButton(page, 'Previous month').click();
  await getButton(page, /To improve/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture('reputation-topics');

  await getButton(page, 'All topics').click();
  await capture('topic-sheet');

  await page.getByRole('dialog').getByRole('button').last().scrollIntoViewIfNeeded();
  await capture('topic-sheet-end');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Food, Praise/ })
    .click();
  await getButton(page, /^Remove filter/).waitFor();
  await capture('reviews-topic-filter');

  await openTab(page, 'Reputation');
  await getButton(page, /similar businesses/).click();
  await getButton(page, /^Casa Lumina/).waitFor();
  await capture('peers');

  await getButton(page, /^Casa Lumina/).click();
  await capture('peer-editor');

  await getButton(page, 'Remove business').click();
  await capture('peer-remove-dialog');

  await page.reload();
  await openTab(page, 'Reputation');
  await getButton(page, 'All topics').waitFor();
  await context.setOffline(true);
  await capture('reputation-offline');
});

defineTour('reputation as staff', async ({ page, capture }) => {
  await openReputation(page, staffAccount);
  await getButton(page, /similar businesses/).click();
  await getText(page, 'Casa Lumina').waitFor();
  await capture('peers-staff');
});

defineTour('reputation with little data', async ({ page, capture }) => {
  const sparseReviews = [
    ...buildMonthReviews(11, [5]),
    ...buildMonthReviews(7, [4, 3]),
    ...buildMonthReviews(4, [5, 4]),
    ...buildMonthReviews(3, [1]),
  ];
  const locations = [
    await createLocation({ name: 'Alba Canal', isConnected: false }),
    await createLocation({ name: 'Alba Dock', reviews: [{ text: 'The pizza was delicious.' }] }),
    await createLocation({ name: LONG_NAME, reviews: sparseReviews }),
    await createLocation({ name: 'Alba Market' }),
    await createLocation({ name: 'Alba Park', reviews: buildMonthReviews(14, [4, 5]) }),
  ];
  const owner = await createMember(locations);
  await addPeer(locations[2], owner, LONG_NAME.replace('Bella', 'Buona'), 4.1);
  await addPeer(locations[2], owner, 'مطعم الياسمين الدمشقي', 3.2);

  await openReputation(page, owner);
  await getText(page, 'No rating yet').waitFor();
  await capture('reputation-empty');

  await switchLocation(page, 'Alba Market');
  await getText(page, /first Google review/).waitFor();
  await capture('reputation-no-reviews');

  await switchLocation(page, 'Alba Park');
  await getText(page, /^No reviews in the last 12 months/).waitFor();
  await capture('reputation-no-recent-reviews');

  await switchLocation(page, 'Alba Dock');
  await getText(page, /^One month so far/).waitFor();
  await capture('reputation-one-month');

  await getButton(page, /^Compare with similar businesses/).click();
  await getText(page, 'No similar businesses yet').waitFor();
  await capture('peers-empty');

  await getButton(page, 'Add a business').click();
  await getButton(page, 'Save').click();
  await capture('peer-editor-invalid');

  await page.reload();
  await openTab(page, 'Reputation');
  await switchLocation(page, LONG_NAME);
  await getButton(page, /^Similar businesses average/).waitFor();
  await capture('reputation-isolated-months');

  await getButton(page, /^Similar businesses average/).click();
  await getText(page, 'Your Google rating').waitFor();
  await capture('peers-long-names');
});

defineTour('reputation while loading and failing', async ({ page, capture }) => {
  await page.route('**/stats', () => {});
  await openReputation(page, ownerAccount);
  await capture('reputation-loading');

  await page.route('**/stats', (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.reload();
  await openTab(page, 'Reputation');
  await getButton(page, 'Try again').waitFor();
  await capture('reputation-error');
});

defineTour('reply style', async ({ page, context, capture }) => {
  await signIn(page, ownerAccount);
  await openReplyStyle(page);
  await getText(page, /risotto[\s\S]*Olivo team/).waitFor();
  await capture('reply-style');

  await page.getByRole('radio', { name: /^Formal/ }).click();
  await page.getByRole('textbox', { name: 'Sign-off' }).fill('Sofia Conti, owner');
  await getText(page, /risotto[\s\S]*Sofia Conti, owner/).waitFor();
  await capture('reply-style-formal');

  await context.setOffline(true);
  await page.getByRole('radio', { name: /^Playful/ }).click();
  await capture('reply-style-offline');
});
