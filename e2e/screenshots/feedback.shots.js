const [ownerAccount] = require('../../dev/accounts.json');
const { getButton, getText, signIn } = require('../support/app');
const { callApi, createLocation, createMember } = require('../support/backend');
const {
  fillGuestForm,
  getGuestPageUrl,
  getNewestCase,
  openCase,
  openFeedbackTab,
  postGuestFeedback,
} = require('../support/feedback');
const { defineTour } = require('./capture');

const LIST_URL = '**/locations/*/feedback?*';
const A5_LANDSCAPE_SIZE = { width: 794, height: 559 };

defineTour('feedback of the seed', async ({ page, capture }) => {
  await signIn(page, ownerAccount);
  await openFeedbackTab(page);
  await getButton(page, /^Daniel Roth/).waitFor();
  await capture('feedback');

  await getButton(page, /^Ask for feedback/).click();
  await capture('feedback-qr-code');

  await page.reload();
  await openCase(page);
  await capture('feedback-open');
  await getButton(page, 'Close case').click();
  await capture('feedback-close-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete case').click();
  await capture('feedback-delete-dialog');

  await page.reload();
  await openCase(page, 'Hannah Okafor');
  await capture('feedback-with-photo');
  await getButton(page, 'Open the guest’s photo').click();
  await capture('feedback-photo');

  await page.reload();
  await openFeedbackTab(page);
  await page.getByRole('tab', { name: 'Closed' }).click();
  await getButton(page, /^George/).waitFor();
  await capture('feedback-closed-list');
  await getButton(page, /^George/).click();
  await getButton(page, 'Reopen case').waitFor();
  await capture('feedback-closed');
});

defineTour('feedback states', async ({ page, context, capture }) => {
  const location = await createLocation();
  const owner = await createMember([location]);
  const listRequest = new Promise((resolve) => page.route(LIST_URL, resolve, { times: 1 }));
  await signIn(page, await createMember([location], { role: 'staff', displayName: 'Marco Silva' }));
  await openFeedbackTab(page);
  await capture('feedback-loading');

  const failRequest = (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await page.route(LIST_URL, failRequest);
  await failRequest(await listRequest);
  await getText(page, 'This didn’t load').waitFor();
  await capture('feedback-error');

  await page.unroute(LIST_URL);
  await getButton(page, 'Try again').click();
  await getText(page, 'No open cases').waitFor();
  await capture('feedback-empty');

  await postGuestFeedback(location, {
    name: 'Maximiliana Featherstonehaugh-Cholmondeley',
    email: 'maximiliana.featherstonehaugh-cholmondeley@example.com',
    message: 'انتظرنا ساعة كاملة ولم يصل الطلب. أرجو الاتصال بي في أقرب وقت ممكن.',
  });
  await openCase(page, 'Maximiliana');
  await capture('feedback-staff-long-name');

  const casePath = `/feedback/${(await getNewestCase(location, owner)).id}`;
  await context.setOffline(true);
  await page.getByLabel('Notes', { exact: true }).fill('Ask the kitchen about the order.');
  await capture('feedback-offline');

  await callApi('PATCH', casePath, { notes: 'Called, no answer.', notesVersion: 0 }, owner.token);
  await context.setOffline(false);
  await getButton(page, 'Keep theirs').scrollIntoViewIfNeeded();
  await capture('feedback-notes-conflict');

  await callApi('DELETE', casePath, undefined, owner.token);
  await getText(page, 'This feedback is no longer available').waitFor();
  await capture('feedback-gone');
});

defineTour('feedback guest pages', async ({ page, capture }) => {
  const location = await createLocation();
  const { token } = await createMember([location]);
  const card = { stampsRequired: 10, rewardName: 'Free pizza of your choice' };
  await callApi('PUT', `/locations/${location.id}/card`, card, token);
  await page.goto(getGuestPageUrl(location));
  await capture('page-feedback', { fullPage: true });

  await fillGuestForm(page, {
    phone: '555 0123',
    photo: require.resolve('../../src/assets/icon.png'),
  });
  await capture('page-feedback-filled', { fullPage: true });
  await getButton(page, 'Send feedback').click();
  await page.getByRole('alert').waitFor();
  await capture('page-feedback-refused', { fullPage: true });

  await fillGuestForm(page);
  await getButton(page, 'Send feedback').click();
  await getText(page, 'Thank you').waitFor();
  await capture('page-feedback-thanks');

  const { html } = await callApi('GET', `/e2e/locations/${location.id}/table-card`);
  await page.goto('about:blank');
  await page.setViewportSize(A5_LANDSCAPE_SIZE);
  await page.setContent(html);
  await capture('table-card');
});
