const { expect, getButton, getText, signIn, switchLocation, test } = require('./support/app');
const {
  addGoogleReview,
  callApi,
  callFakes,
  createLocation,
  createMember,
} = require('./support/backend');
const {
  addPeer,
  buildMonthReviews,
  getMidMonth,
  openReplyStyle,
  openTab,
} = require('./support/reputation');

const MAYA_REVIEW = { reviewerName: 'Maya Keller', stars: 5, text: 'The risotto was superb.' };
const TOM_REVIEW = { reviewerName: 'Tom Becker', stars: 2, text: 'The waiter was rude.' };

async function openReputation(page, reviews) {
  const location = await createLocation({ reviews });
  const owner = await createMember([location]);
  await signIn(page, owner);
  await openTab(page, 'Reputation');
  return { location, owner };
}

function saveCard(location, owner, rewardName) {
  const card = { stampsRequired: 10, rewardName };
  return callApi('PUT', `/locations/${location.id}/card`, card, owner.token);
}

test('tapping a month shows its average and count', async ({ page }) => {
  await openReputation(page, [...buildMonthReviews(3, [5, 4]), ...buildMonthReviews(1, [3])]);

  await getButton(page, new RegExp(`^${getMidMonth(3).format('MMMM YYYY')}`)).tap();

  await expect(getText(page, '4.5 average · 2 reviews')).toBeVisible();
});

test('a new review at Google changes the open tab', async ({ page }) => {
  const { location } = await openReputation(page, [MAYA_REVIEW]);
  await getText(page, '1 Google review').waitFor();

  await addGoogleReview(location, TOM_REVIEW);

  await expect(getText(page, '2 Google reviews')).toBeVisible();
  await expect(getButton(page, 'Service, To improve, 1 review')).toBeVisible();
});

test('an edit at Google changes the open tab', async ({ page }) => {
  const { location } = await openReputation(page, [MAYA_REVIEW]);
  await getText(page, '5.0 average · 1 review').waitFor();

  await callFakes('PATCH', `/google/reviews/${location.googleReviewIds[0]}`, { stars: 3 });

  await expect(getText(page, '3.0 average · 1 review')).toBeVisible();
});

test('a deletion at Google changes the open tab', async ({ page }) => {
  const { location } = await openReputation(page, [MAYA_REVIEW, TOM_REVIEW]);
  await getText(page, '3.5 average · 2 reviews').waitFor();

  await callFakes('DELETE', `/google/reviews/${location.googleReviewIds[1]}`);

  await expect(getText(page, '5.0 average · 1 review')).toBeVisible();
  await expect(getText(page, 'No complaints mentioned')).toBeVisible();
});

test('a topic filters Reviews until its chip is removed', async ({ page }) => {
  await openReputation(page, [MAYA_REVIEW, TOM_REVIEW]);

  await getButton(page, 'Service, To improve, 1 review').click();
  await expect(getButton(page, /^Tom Becker/)).toBeVisible();
  await expect(getButton(page, /^Maya Keller/)).toBeHidden();
  await getButton(page, /^Remove filter/).click();

  await expect(getButton(page, /^Maya Keller/)).toBeVisible();
});

test('a third similar business, typed with a comma, gives a percentile', async ({ page }) => {
  const { location, owner } = await openReputation(page, buildMonthReviews(1, [4]));
  await addPeer(location, owner, 'Casa Lumina', 3.5);
  await addPeer(location, owner, 'The Copper Heron', 3.9);
  await getButton(page, /^Similar businesses average 3.7/).click();

  await getButton(page, 'Add a business').click();
  await page.getByLabel('Business name').fill('Bellamonte');
  await page.getByLabel('Google rating', { exact: true }).fill('4,3');
  await getButton(page, 'Save').click();
  await getButton(page, /^Bellamonte, 4.3/).waitFor();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Ahead of 67% of similar businesses')).toBeVisible();
});

test('a saved sign-off reaches the suggestion of an unanswered review', async ({ page }) => {
  await signIn(page, await createMember([await createLocation({ reviews: [MAYA_REVIEW] })]));
  await openReplyStyle(page);

  await page.getByRole('textbox', { name: 'Sign-off' }).fill('Yours, Sofia');
  await getText(page, /Maya[\s\S]*Yours, Sofia$/).waitFor();
  await getButton(page, 'Save').click();
  await getButton(page, /^Reply style/).waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, /^Maya Keller/).click();

  await expect(getText(page, /Maya[\s\S]*Yours, Sofia$/)).toBeVisible();
});

test('switching the location changes the reviews, the card and the stats', async ({ page }) => {
  const alba = await createLocation({ name: 'Alba', reviews: [MAYA_REVIEW] });
  const bruno = await createLocation({ name: 'Bruno', reviews: [TOM_REVIEW] });
  const owner = await createMember([alba, bruno]);
  await saveCard(alba, owner, 'Free pizza');
  await saveCard(bruno, owner, 'Free tiramisu');
  await signIn(page, owner);
  await getButton(page, /^Maya Keller/).waitFor();
  await openTab(page, 'Loyalty');
  await getText(page, 'Free pizza').waitFor();
  await openTab(page, 'Reputation');
  await getText(page, '5.0 average · 1 review').waitFor();

  await switchLocation(page, 'Bruno');

  await expect(getText(page, '2.0 average · 1 review')).toBeVisible();
  await expect(getButton(page, /^Food, Praise/)).toBeHidden();
  await openTab(page, 'Loyalty');
  await expect(getText(page, 'Free tiramisu')).toBeVisible();
  await expect(getText(page, 'Free pizza')).toBeHidden();
  await openTab(page, 'Reviews');
  await expect(getButton(page, /^Tom Becker/)).toBeVisible();
  await expect(getButton(page, /^Maya Keller/)).toBeHidden();
});
