const { expect, getButton, getText, openInBrowser, signIn, test } = require('./support/app');
const {
  addGoogleReview,
  callFakes,
  createLocation,
  createMember,
  getGoogleReply,
  setGoogleReplyFailure,
} = require('./support/backend');

const MAYA_REVIEW = { reviewerName: 'Maya Keller', stars: 5, text: 'The risotto was superb.' };

async function openMayaReview(page, role = 'owner') {
  const location = await createLocation({ reviews: [MAYA_REVIEW] });
  await signIn(page, await createMember([location], { role }));
  await getButton(page, /^Maya Keller/).click();
  return location;
}

test('a location without reviews shows "No reviews yet"', async ({ page }) => {
  await signIn(page, await createMember([await createLocation()]));

  await expect(getText(page, 'No reviews yet')).toBeVisible();
});

test('an approved suggestion is published at Google', async ({ page }) => {
  const location = await openMayaReview(page);
  const suggestion = await getText(page, /Maya[\s\S]*Trattoria Alba/).textContent();

  await getButton(page, 'Approve & post').click();

  await expect(getButton(page, /^Maya Keller.*Published/)).toBeVisible();
  expect(await getGoogleReply(location.googleReviewIds[0])).toBe(suggestion);
});

test('a reply stays posting while Google delays it, then is published', async ({ page }) => {
  const location = await openMayaReview(page);
  await setGoogleReplyFailure(location, 429);

  await getButton(page, 'Approve & post').click();
  await expect(getButton(page, /^Maya Keller.*Posting/)).toBeVisible();
  await setGoogleReplyFailure(location, null);

  await expect(getButton(page, /^Maya Keller.*Published/)).toBeVisible({ timeout: 40_000 });
});

test('an edited reply is published at Google', async ({ page }) => {
  const location = await openMayaReview(page);

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox').fill('Grazie mille, Maya!');
  await getButton(page, 'Post reply').click();

  await expect(getButton(page, /^Maya Keller.*Published/)).toBeVisible();
  expect(await getGoogleReply(location.googleReviewIds[0])).toBe('Grazie mille, Maya!');
});

test('after five new suggestions the link is disabled', async ({ page }) => {
  await openMayaReview(page);

  for (let index = 0; index < 5; index += 1) {
    const response = page.waitForResponse(/\/suggestions$/);
    await getButton(page, 'New suggestion').click();
    await response;
  }

  await expect(getButton(page, 'Write your own')).toBeDisabled();
});

test('a Google error leaves the review failed, and Retry publishes it', async ({ page }) => {
  const location = await openMayaReview(page);
  await setGoogleReplyFailure(location, 500);

  await getButton(page, 'Approve & post').click();
  await getButton(page, /^Maya Keller.*Failed/).click();
  await setGoogleReplyFailure(location, null);
  await getButton(page, 'Retry').click();

  await expect(getButton(page, /^Maya Keller.*Published/)).toBeVisible();
});

test('staff see a review without a post button', async ({ page }) => {
  await openMayaReview(page, 'staff');

  await expect(getText(page, 'Only owners can reply to reviews.')).toBeVisible();
  await expect(getButton(page, 'Approve & post')).toHaveCount(0);
});

test('a new Google review appears without a reload', async ({ page }) => {
  const location = await createLocation();
  await signIn(page, await createMember([location]));
  await getText(page, 'No reviews yet').waitFor();

  await addGoogleReview(location, MAYA_REVIEW);

  await expect(getButton(page, /^Maya Keller.*Unread/)).toBeVisible();
});

test('a review deleted at Google says so while it is open', async ({ page }) => {
  const location = await openMayaReview(page);

  await callFakes('DELETE', `/google/reviews/${location.googleReviewIds[0]}`);

  await expect(getText(page, 'This review is no longer available')).toBeVisible();
});

test('offline, the cached list stays and posting is disabled', async ({ page, context }) => {
  await openMayaReview(page);
  await getText(page, 'Suggested reply').waitFor();

  await context.setOffline(true);

  await expect(getText(page, 'Offline')).toBeVisible();
  await expect(getButton(page, 'Approve & post')).toBeDisabled();
});

test('an owner connects Google from the banner', async ({ page }) => {
  const name = `Connect ${test.info().testId}`;
  const location = await createLocation({ name, reviews: [MAYA_REVIEW], isConnected: false });
  await signIn(page, await createMember([location]));

  const browserPage = await openInBrowser(page, getButton(page, 'Connect'));
  await getButton(browserPage, 'Allow').click();
  await browserPage.getByLabel(name).check();
  await getButton(browserPage, 'Connect this listing').click();

  await expect(getButton(page, /^Maya Keller/)).toBeVisible();
});
