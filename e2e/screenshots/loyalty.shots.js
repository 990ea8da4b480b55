const [ownerAccount] = require('../../dev/accounts.json');
const { getButton, getText } = require('../support/app');
const { createLocation, createMember } = require('../support/backend');
const {
  createCardLocation,
  createHolder,
  createPastUpdate,
  fillUpdate,
  getStampDots,
  scanCard,
  showToCamera,
  signInToLoyalty,
} = require('../support/loyalty');
const { defineTour } = require('./capture');

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const UPDATE = {
  title: 'Truffle week is back',
  body: 'Fresh truffles on every pizza until Sunday.',
};

const goBack = (page) => getButton(page, 'Back').click();

defineTour('loyalty of the seed', async ({ page, capture }) => {
  await signInToLoyalty(page, ownerAccount);
  await getButton(page, /^Invite a guest/).waitFor();
  await capture('loyalty-seed');

  await getButton(page, /^Find a guest/).click();
  await page.getByLabel('Guest’s name').fill('Priya');
  await getButton(page, /^Priya Nair/).click();
  await getText(page, /to earn/).waitFor();
  await capture('holder-seed');
});

defineTour('loyalty at the counter', async ({ page, capture }) => {
  const location = await createCardLocation({ rewardName: 'Free pizza of your choice' });
  const holder = await createHolder(location, { stamps: 9 });
  await createHolder(location, { name: LONG_NAME });
  await createHolder(location, { name: 'ليلى حداد', stamps: 3 });
  await signInToLoyalty(page, location.owner, 'undetermined');
  await getButton(page, /^Invite a guest/).waitFor();
  await capture('loyalty');

  await getButton(page, /^Invite a guest/).click();
  await capture('loyalty-invite');
  await getButton(page, 'Close').click();

  await getButton(page, 'Scan').click();
  await capture('scan-permission');
  await getButton(page, 'Continue').click();
  await capture('scan');
  await showToCamera(page, 'https://example.com');
  await capture('scan-foreign-code');

  await showToCamera(page, holder.qrContent);
  await getText(page, '5 stamps').waitFor();
  await capture('holder');
  await getButton(page, '+1 stamp').click();
  await capture('holder-celebration');
  await getText(page, 'Card complete!').waitFor({ state: 'hidden' });
  await capture('holder-reward');
  await getButton(page, 'Redeem reward').click();
  await getButton(page, 'Undo last action').click();
  await capture('holder-undone');

  await getButton(page, 'Manage card').click();
  await capture('holder-menu');
  await getButton(page, /^New link/).click();
  await capture('holder-new-link-dialog');
  await getButton(page, 'Yes, create link').click();
  await getButton(page, 'Share link').waitFor();
  await capture('holder-new-link');
  await getButton(page, 'Close').click();
  await getButton(page, 'Manage card').click();
  await getButton(page, /^Delete card/).click();
  await capture('holder-delete-dialog');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Scan next card').click();
  await getButton(page, 'Find by name').click();
  await getButton(page, /^Priya Nair/).waitFor();
  await capture('find-guest');
  await getButton(page, /^Priya Nair/).click();
  await capture('holder-recently-stamped');
  await goBack(page);
  await page.getByLabel('Guest’s name').fill('Xavier');
  await getText(page, 'No guest by that name').waitFor();
  await capture('find-guest-empty');
});

defineTour('loyalty offline', async ({ page, context, capture }) => {
  const location = await createCardLocation({ stampsRequired: 20 });
  const holder = await createHolder(location, { name: LONG_NAME, stamps: 33 });
  await signInToLoyalty(page, await createMember([location], { role: 'staff' }));
  await getButton(page, /^Invite a guest/).waitFor();
  await capture('loyalty-staff');

  await scanCard(page, holder.qrContent);
  await getText(page, '3 stamps').waitFor();
  await context.setOffline(true);
  await getButton(page, 'More stamps').click();
  await getButton(page, '+2 stamps').click();
  await capture('holder-offline');

  await getButton(page, 'Scan next card').click();
  await showToCamera(page, `dinewick:card:${location.id}:ABCDEF`);
  await getButton(page, '+1 stamp').click();
  await capture('holder-never-seen');
  await goBack(page);
  await getButton(page, 'Find by name').click();
  await capture('find-guest-offline');
  await goBack(page);
  await goBack(page);
  await capture('loyalty-offline');

  await context.setOffline(false);
  await getButton(page, 'Dismiss').click({ trial: true });
  await capture('loyalty-refused');
});

defineTour('loyalty without a camera', async ({ page, capture }) => {
  const location = await createCardLocation({ stampsRequired: 2 });
  const holder = await createHolder(location);
  await signInToLoyalty(page, location.owner, 'denied');
  await getButton(page, 'Scan').click();
  await capture('scan-denied');

  await page.getByLabel('Card code').fill('ABC-D0F');
  await getButton(page, 'Open card').click();
  await capture('scan-invalid-code');
  await page.getByLabel('Card code').fill('ABC-DEF');
  await getButton(page, 'Open card').click();
  await getButton(page, 'Scan again').waitFor();
  await capture('holder-not-found');

  await getButton(page, 'Scan again').click();
  await page.getByLabel('Card code').fill(holder.code);
  await getButton(page, 'Open card').click();
  await getStampDots(page, '0 of 2 stamps').waitFor();
  await capture('holder-new');
});

defineTour('loyalty card editor', async ({ page, capture }) => {
  await signInToLoyalty(page, await createMember([await createLocation()]));
  await getButton(page, 'Create stamp card').waitFor();
  await capture('loyalty-empty');

  await getButton(page, 'Create stamp card').click();
  await getButton(page, 'Create card').click();
  await capture('card-editor-error');
  await page.getByLabel('Reward', { exact: true }).fill('Free tiramisu');
  await getButton(page, 'More stamps').click();
  await capture('card-editor');
});

defineTour('loyalty updates', async ({ page, context, capture }) => {
  const location = await createCardLocation();
  await createHolder(location);
  await createPastUpdate(location, {
    title: 'مساء الخير',
    body: 'نفتح حتى منتصف الليل.',
    hours: 50,
  });
  await createPastUpdate(location, {
    title: 'Open late',
    body: 'Until midnight all week.',
    hours: 2,
  });
  await signInToLoyalty(page, location.owner);
  await getButton(page, /^Send update/).click();
  await fillUpdate(page, UPDATE);
  await capture('send-update');

  await getButton(page, 'Send').click();
  await capture('send-update-dialog');
  await getButton(page, 'Yes, send update').click();
  await getText(page, 'One update per 24 hours').waitFor();
  await getText(page, 'Past updates').evaluate((heading) => heading.scrollIntoView());
  await capture('send-update-limit');
  await context.setOffline(true);
  await capture('send-update-offline');
});

defineTour('loyalty loading and error', async ({ page, capture }) => {
  const location = await createCardLocation();
  const pendingRoutes = [];
  const loyaltyUrl = /\/(card$|holders\?)/;
  await page.route(loyaltyUrl, (route) => pendingRoutes.push(route));
  await signInToLoyalty(page, location.owner);
  await capture('loyalty-loading');
  await scanCard(page, `dinewick:card:${location.id}:ABCDEF`);
  await capture('holder-loading');

  const sendError = (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await page.route(loyaltyUrl, sendError);
  await Promise.all(pendingRoutes.map(sendError));
  await getButton(page, 'Try again').waitFor();
  await capture('holder-error');
  await goBack(page);
  await goBack(page);
  await capture('loyalty-error');
});
