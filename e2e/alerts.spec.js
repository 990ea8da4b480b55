const { randomUUID } = require('node:crypto');

const {
  fireNotification,
  setPushOptions,
  tapNotification,
  waitForPush,
  waitForRegistration,
} = require('./support/alerts');
const { expect, getButton, getText, signIn, submitSignIn, test } = require('./support/app');
const {
  addGoogleReview,
  callApi,
  callFakes,
  createLocation,
  createMember,
} = require('./support/backend');
const { getNewestCase, openCase, postGuestFeedback } = require('./support/feedback');

const JONAS_REVIEW = { reviewerName: 'Jonas Berg', stars: 2, text: 'The pizza arrived cold.' };
const REVIEW_TOAST = 'New review, Trattoria Borgo';

/** Signs in as the owner of two locations. The app opens at Trattoria Alba. */
async function signInAtAlba(page) {
  const alba = await createLocation({ name: 'Trattoria Alba' });
  const borgo = await createLocation({ name: 'Trattoria Borgo' });
  const owner = await createMember([alba, borgo]);
  await signIn(page, owner);
  await getButton(page, 'Switch location, Trattoria Alba').waitFor();
  return { alba, borgo, owner, token: await waitForRegistration(page) };
}

async function receiveReviewPush(page) {
  const { borgo, owner, token } = await signInAtAlba(page);
  const googleReviewId = await addGoogleReview(borgo, JONAS_REVIEW);
  return { owner, googleReviewId, push: await waitForPush(token) };
}

async function expectReviewAtBorgo(page) {
  await expect(getButton(page, 'Approve & post')).toBeVisible();
  await expect(getText(page, JONAS_REVIEW.text)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Switch location, Trattoria Borgo')).toBeVisible();
  await expect(getButton(page, /^Jonas Berg/)).toBeVisible();
}

for (const platform of ['ios', 'android']) {
  test(`on ${platform}, a tap opens a review of the other location there`, async ({ page }) => {
    await setPushOptions(page, {
      token: { type: platform, data: randomUUID().replaceAll('-', '') },
    });
    const { push } = await receiveReviewPush(page);

    await tapNotification(page, push);

    expect(push.title).toBe('New 2-star review · Trattoria Borgo');
    await expectReviewAtBorgo(page);
  });
}

test('a tap opens feedback of the other location there', async ({ page }) => {
  const { borgo, token } = await signInAtAlba(page);
  await postGuestFeedback(borgo, { name: 'Daniel Roth', message: 'Ring me on 020 7946 0123.' });
  const push = await waitForPush(token);

  await tapNotification(page, push);

  expect(push.body).toBe('Daniel Roth: Ring me on •••.');
  await expect(getButton(page, 'Close case')).toBeVisible();
  await expect(getText(page, 'Ring me on 020 7946 0123.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Switch location, Trattoria Borgo')).toBeVisible();
  await expect(getButton(page, /^Daniel Roth/)).toBeVisible();
});

test('a tap while typing notes loses none of them', async ({ page }) => {
  const { alba, borgo, owner, token } = await signInAtAlba(page);
  await addGoogleReview(borgo, JONAS_REVIEW);
  const push = await waitForPush(token);
  await postGuestFeedback(alba);
  await openCase(page);
  await page.getByLabel('Notes', { exact: true }).fill('Offered a new cake');

  await tapNotification(page, push);

  await expectReviewAtBorgo(page);
  await expect
    .poll(() => getNewestCase(alba, owner))
    .toMatchObject({ notes: 'Offered a new cake' });
});

test('a tap opens the review from a cold start', async ({ page }) => {
  const { push } = await receiveReviewPush(page);

  await setPushOptions(page, { initialTap: push.data });
  await page.reload();

  await expectReviewAtBorgo(page);
});

test('a tap waits for sign-in', async ({ page }) => {
  const { owner, push } = await receiveReviewPush(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getButton(page, 'Sign in').waitFor();

  await setPushOptions(page, { initialTap: push.data });
  await page.reload();
  await submitSignIn(page, owner);

  await expectReviewAtBorgo(page);
});

test('a tap on the alert of a deleted review says that it is gone', async ({ page }) => {
  const { owner, googleReviewId, push } = await receiveReviewPush(page);
  await callFakes('DELETE', `/google/reviews/${googleReviewId}`);
  const reviewsPath = `/locations/${push.data.locationId}/reviews`;
  const listReviews = async () => (await callApi('GET', reviewsPath, undefined, owner.token)).items;
  await expect.poll(listReviews).toEqual([]);

  await tapNotification(page, push);
  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'Switch location, Trattoria Borgo')).toBeVisible();
});

test('the socket event and the push of one alert give one toast', async ({ page }) => {
  const { push } = await receiveReviewPush(page);
  await getButton(page, REVIEW_TOAST).click();

  await fireNotification(page, push);

  await expectReviewAtBorgo(page);
  expect(await getButton(page, REVIEW_TOAST).count()).toBe(0);
});

test('alerts follow a rotated token', async ({ page }) => {
  const { borgo } = await signInAtAlba(page);
  await page.evaluate(() => globalThis.DINEWICK_PUSH_GATEWAY.rotateToken());
  const newToken = await waitForRegistration(page);

  await addGoogleReview(borgo, JONAS_REVIEW);

  expect((await waitForPush(newToken)).body).toBe('Jonas Berg: The pizza arrived cold.');
});

test('a toggle is saved on the server', async ({ page }) => {
  const { owner } = await signInAtAlba(page);
  await getButton(page, 'Settings').click();

  await page.getByRole('switch', { name: 'New review' }).click();
  await getText(page, 'Weekly summary').click();

  await expect
    .poll(async () => (await callApi('GET', '/me', undefined, owner.token)).prefs)
    .toEqual({ newReview: false, newFeedback: true, weekly: false });
});
