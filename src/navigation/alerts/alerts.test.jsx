import { act, screen } from '@testing-library/react-native';

import {
  buildMember,
  buildReview,
  createFakeNotifications,
  createFakeServer,
  enterText,
  press,
  renderApp,
  RIVERSIDE,
  signIn,
  UPTOWN,
} from '../../testing';

const UPTOWN_ALERT = { alertId: 'a1', type: 'review', id: 'r2', locationId: 'l2' };
const UPTOWN_TOAST = 'New review, Olivo Uptown';
const UPTOWN_REVIEW = buildReview({
  id: 'r2',
  locationId: 'l2',
  reviewerName: 'Jonas Berg',
  suggestion: 'Thank you, Jonas!',
});

function createServer(locations = [RIVERSIDE, UPTOWN]) {
  const member = buildMember({ locations });
  return createFakeServer({ member, reviews: [buildReview(), UPTOWN_REVIEW] });
}

const renderTwoLocations = (options) => renderApp({ server: createServer(), ...options });
const tapAlert = (app, data) => act(async () => app.notifications.tapNotification(data));
const receivePush = (app, data) => act(async () => app.notifications.receiveNotification(data));
const findUptownReview = () => screen.findByText('Thank you, Jonas!');

function createTappedNotifications() {
  const notifications = createFakeNotifications();
  notifications.tapNotification(UPTOWN_ALERT);
  return notifications;
}

async function startInvitation() {
  const app = await renderTwoLocations();
  app.server.api.onGet('/locations/l1/members').reply(200, { items: [] });
  await press('Settings');
  await press(/^Team/);
  await press('Invite a member');
  await enterText('Name', 'Léa Petit');
  return app;
}

describe('a tap on a notification', () => {
  test('opens the review of the other location', async () => {
    const app = await renderTwoLocations();

    await tapAlert(app, UPTOWN_ALERT);

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('leaves that location’s list behind the review', async () => {
    const app = await renderTwoLocations();
    await tapAlert(app, UPTOWN_ALERT);

    await press('Back');

    expect(screen.getByRole('button', { name: 'Switch location, Olivo Uptown' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Jonas Berg/ })).toBeOnTheScreen();
  });

  test('opens the review from a cold start', async () => {
    await renderTwoLocations({ notifications: createTappedNotifications() });

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('is not repeated at the next start', async () => {
    const app = await renderTwoLocations({ notifications: createTappedNotifications() });
    await findUptownReview();

    await app.restart();

    expect(await screen.findByRole('heading', { name: 'Reviews' })).toBeOnTheScreen();
  });

  test('waits for sign-in', async () => {
    await renderTwoLocations({ notifications: createTappedNotifications(), isSignedIn: false });

    await signIn();

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('waits for sign-in when the stored session has expired', async () => {
    const server = createServer();
    server.api
      .onGet('/me')
      .reply(({ headers }) =>
        headers.Authorization === 'Bearer token-1'
          ? [401, { code: 'session_expired', message: 'Sign in again.' }]
          : [200, server.member],
      );
    await renderApp({ server, notifications: createTappedNotifications() });

    await signIn();

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('opens a cached review offline', async () => {
    const firstRun = await renderTwoLocations();
    await tapAlert(firstRun, UPTOWN_ALERT);
    await findUptownReview();
    const app = await firstRun.restart({ isOnline: false });

    await tapAlert(app, UPTOWN_ALERT);

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('for several reviews opens Needs reply', async () => {
    const app = await renderTwoLocations();
    app.server.reviews = [{ ...UPTOWN_REVIEW, state: 'published' }];

    await tapAlert(app, { ...UPTOWN_ALERT, type: 'review_batch', id: null });

    expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('says so when the review was removed', async () => {
    const app = await renderTwoLocations();

    await tapAlert(app, { ...UPTOWN_ALERT, id: 'removed' });

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  test('says so when the role was revoked', async () => {
    const app = await renderApp({ server: createServer([RIVERSIDE]) });

    await tapAlert(app, UPTOWN_ALERT);

    expect(await screen.findByText('You no longer have access to that location')).toBeOnTheScreen();
    expect(await screen.findByText('Maya Keller')).toBeOnTheScreen();
  });

  test('opens a location that the cached member lacks', async () => {
    const server = createServer();
    server.member = buildMember({ locations: [RIVERSIDE] });
    const app = await renderApp({ server });
    await screen.findByText('Maya Keller');
    server.member = buildMember({ locations: [RIVERSIDE, UPTOWN] });

    await tapAlert(app, UPTOWN_ALERT);

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('keeps the reply that was being typed', async () => {
    const app = await renderTwoLocations();
    await press(/^Maya Keller/);
    await press('Edit');
    await enterText('Reply', 'Grazie, Maya!');

    await tapAlert(app, UPTOWN_ALERT);
    await findUptownReview();
    await tapAlert(app, { alertId: 'a2', type: 'review', id: 'r1', locationId: 'l1' });
    await press(/^Continue draft/);

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Grazie, Maya!');
  });

  test('keeps an unsaved form after Keep editing', async () => {
    const app = await startInvitation();

    await tapAlert(app, UPTOWN_ALERT);
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Léa Petit');
    expect(screen.getByText(/a link to join Olivo Riverside/)).toBeOnTheScreen();
  });

  test('opens the review after Discard on an unsaved form', async () => {
    const app = await startInvitation();

    await tapAlert(app, UPTOWN_ALERT);
    await press('Yes, discard');

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('cancels an open question', async () => {
    const app = await renderTwoLocations();
    await press('Settings');
    await press('Sign out');

    await tapAlert(app, UPTOWN_ALERT);
    await findUptownReview();

    expect(screen.queryByText('Sign out of Dinewick?')).toBeNull();
  });

  test('for a weekly summary requests that summary', async () => {
    const app = await renderTwoLocations();

    await tapAlert(app, { ...UPTOWN_ALERT, type: 'weekly_summary', id: 's1' });

    expect(await screen.findByText('This summary is no longer available')).toBeOnTheScreen();
    expect(app.server.api.history.get.map(({ url }) => url)).toContain('/weekly-summaries/s1');
  });

  test('of an unknown type changes nothing', async () => {
    const app = await renderTwoLocations();
    await press('Settings');

    await tapAlert(app, { ...UPTOWN_ALERT, type: 'booking' });

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a dinewick:// link', () => {
  const url = 'dinewick://locations/l2/reviews/r2';

  test('opens its review from a cold start', async () => {
    await renderTwoLocations({ initialUrl: url });

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('opens its review in the running app', async () => {
    const { services } = await renderTwoLocations();

    await act(async () => services.incomingLinks.openUrl(url));

    expect(await findUptownReview()).toBeOnTheScreen();
  });
});

describe('an alert in the open app', () => {
  test('is a toast that opens the review', async () => {
    const app = await renderTwoLocations();

    await app.receiveEvent('alert', UPTOWN_ALERT);
    await press(UPTOWN_TOAST);

    expect(await findUptownReview()).toBeOnTheScreen();
  });

  test('gives no second toast when its push follows the socket event', async () => {
    const app = await renderTwoLocations();
    await app.receiveEvent('alert', UPTOWN_ALERT);
    await press(UPTOWN_TOAST);

    await receivePush(app, UPTOWN_ALERT);

    expect(screen.queryByRole('button', { name: UPTOWN_TOAST })).toBeNull();
  });

  test('gives no second toast when its socket event follows the push', async () => {
    const app = await renderTwoLocations();
    await receivePush(app, UPTOWN_ALERT);
    await press(UPTOWN_TOAST);

    await app.receiveEvent('alert', UPTOWN_ALERT);

    expect(screen.queryByRole('button', { name: UPTOWN_TOAST })).toBeNull();
  });

  test('suppresses the system’s banner', async () => {
    const { notifications } = await renderTwoLocations();
    const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
  });

  test('refreshes the list when only its push arrives', async () => {
    const app = await renderTwoLocations();
    await screen.findByText('Maya Keller');
    app.server.reviews = [buildReview({ id: 'r3', reviewerName: 'Ana Ruiz' })];

    await receivePush(app, { alertId: 'a3', type: 'review', id: 'r3', locationId: 'l1' });

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  });
});
