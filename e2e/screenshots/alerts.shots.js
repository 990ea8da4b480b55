const { fireNotification, setPushOptions, tapNotification } = require('../support/alerts');
const { getButton, getText, signIn } = require('../support/app');
const { addGoogleReview, createLocation, createMember } = require('../support/backend');
const { defineTour } = require('./capture');

const LONG_NAME = 'Ristorante La Terrazza sul Lago di Garda';
const REVIEWS = [
  { reviewerName: 'Maya Keller', stars: 5, text: 'The truffle risotto was superb.' },
  { reviewerName: 'Ana Ruiz', stars: 3, text: 'Good pasta, but we waited for the bill.' },
];

defineTour('permission and Settings', async ({ page, context, capture }) => {
  await setPushOptions(page, { permission: 'undetermined' });
  await signIn(page, await createMember([await createLocation({ reviews: REVIEWS })]));
  await getButton(page, 'Turn on notifications').waitFor();
  await capture('alerts-permission-prompt');

  await getButton(page, 'Not now').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Allow notifications').waitFor();
  await capture('settings-permission-undetermined');

  await getButton(page, 'Allow notifications').click();
  await getText(page, 'Weekly summary').click();
  await page.getByRole('switch', { name: 'Weekly summary', checked: false }).waitFor();
  await getText(page, 'Settings').click();
  await capture('settings');

  await context.setOffline(true);
  await getText(page, /back online/).waitFor();
  await capture('settings-offline');
});

defineTour('Settings of staff who denied the permission', async ({ page, capture }) => {
  const location = await createLocation({ name: LONG_NAME });
  const displayName = 'Maximiliana Featherstonehaugh-Cholmondel';
  await setPushOptions(page, { permission: 'denied' });
  await signIn(page, await createMember([location], { role: 'staff', displayName }));
  await getButton(page, 'Settings').click();
  await getButton(page, 'Open settings').waitFor();
  await capture('settings-staff-permission-denied');

  await getButton(page, 'Sign out').click();
  await capture('settings-sign-out');
});

defineTour('alert toasts', async ({ page, capture }) => {
  const location = await createLocation({ name: 'Alba', reviews: REVIEWS });
  const otherLocation = await createLocation({ name: LONG_NAME });
  await signIn(page, await createMember([location, otherLocation]));
  await getButton(page, /^Maya Keller/).waitFor();

  await addGoogleReview(otherLocation, { reviewerName: 'Jonas Berg', stars: 2 });
  await getButton(page, /^New review/).waitFor();
  await capture('alerts-toast');

  const data = { alertId: 'a1', type: 'weekly_summary', id: 's1', locationId: location.id };
  await fireNotification(page, { data });
  await capture('alerts-toast-summary');

  await tapNotification(page, { data: { ...data, locationId: 'revoked' } });
  await getText(page, /no longer have access/).waitFor();
  await capture('alerts-revoked-location');
});
