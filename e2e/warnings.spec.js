const { expect, getButton, getText, signIn, switchLocation, test } = require('./support/app');
const { addGoogleReview, createLocation, createMember } = require('./support/backend');
const { openCase, postGuestFeedback } = require('./support/feedback');
const { createCardLocation, createHolder, showToCamera } = require('./support/loyalty');
const { openTab } = require('./support/reputation');

/** Notices of libraries whose native module a browser lacks. A phone prints neither. */
const BROWSER_ONLY_WARNINGS = [
  '[expo-notifications] Listening to push token changes is not yet fully supported on web',
  'Animated: `useNativeDriver` is not supported',
];

/** Presses the buttons with `names` in order. Covered screens keep their buttons mounted. */
async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).filter({ visible: true }).last().click();
  }
}

test('an owner’s run through the app prints no warning or error', async ({ page }) => {
  const location = await createCardLocation({ name: 'Olivo Alba' });
  const otherLocation = await createLocation({ name: 'Olivo Borgo' });
  const holder = await createHolder(location, { stamps: 9 });
  await addGoogleReview(location, { reviewerName: 'Maya Keller', stars: 5, text: 'Great food.' });
  await postGuestFeedback(location);
  const messages = [];
  page.on('console', (message) => {
    const isExpected = BROWSER_ONLY_WARNINGS.some((prefix) => message.text().startsWith(prefix));
    if (['warning', 'error'].includes(message.type()) && !isExpected) messages.push(message.text());
  });
  await signIn(page, await createMember([location, otherLocation]));

  await pressButtons(page, /^Maya Keller/, 'Edit', 'Post reply');
  await getText(page, 'Your reply to Maya Keller is published').waitFor();

  await openCase(page);
  await page.getByLabel('Notes', { exact: true }).fill('Called back.');
  await pressButtons(page, 'Close case', 'Yes, close case', 'Back', /^Ask for feedback/, 'Close');

  await openTab(page, 'Loyalty');
  await pressButtons(page, 'Edit card', 'Back', /^Send update/, 'Back', 'Scan', 'Continue');
  await showToCamera(page, holder.qrContent);
  await pressButtons(page, '+1 stamp', 'Redeem reward', 'Back', 'Find by name', 'Back', 'Back');

  await openTab(page, 'Reputation');
  await pressButtons(
    page,
    /^Compare with/,
    'Add a business',
    'Back',
    'Back',
    'All topics',
    'Close',
  );

  await switchLocation(page, otherLocation.name);
  await pressButtons(page, 'Settings', /^Latest weekly summary/, 'Back', /^Reply style/, 'Back');
  await pressButtons(page, /^Team/, 'Invite a member', 'Back', 'Back', 'Sign out', 'Yes, sign out');
  await getText(page, 'Welcome back').waitFor();

  expect(messages).toEqual([]);
});
