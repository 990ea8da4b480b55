import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  buildMember,
  buildReview,
  createFakeServer,
  NO_RESPONSE,
  press,
  renderApp,
  RIVERSIDE,
  UPTOWN,
} from '../testing';

async function renderTwoLocations() {
  const server = createFakeServer({
    member: buildMember({ locations: [RIVERSIDE, UPTOWN] }),
    reviews: [
      buildReview(),
      buildReview({ id: 'r2', locationId: 'l2', reviewerName: 'Jonas Berg' }),
    ],
    counts: [{ locationId: 'l2', unreadCount: 5, needsReplyCount: 5 }],
  });
  const app = await renderApp({ server });
  await screen.findByText('Maya Keller');
  return app;
}

async function switchToUptown() {
  await press(/^Switch location/);
  await press(/^Olivo Uptown/);
}

async function keepLocations(app, locations) {
  app.server.member = buildMember({ locations });
  await app.receiveEvent('change', { locationId: 'l1', resource: 'membership', id: null });
}

test('a screen reader cannot reach the screen behind the open switcher', async () => {
  await renderTwoLocations();

  await press(/^Switch location/);

  expect(screen.getByRole('heading', { name: 'Your locations' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

test('a screen reader reaches the screen again after the switcher closes', async () => {
  await renderTwoLocations();
  await press(/^Switch location/);

  await press('Close');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a member of one location has no switcher', async () => {
  await renderApp();

  await screen.findByText('Olivo Riverside');

  expect(screen.queryByRole('button', { name: /^Switch location/ })).toBeNull();
});

test('the switcher lists each location’s unread count', async () => {
  await renderTwoLocations();

  await press(/^Switch location/);

  expect(
    await screen.findByRole('button', { name: 'Olivo Uptown, Owner, 5 unread' }),
  ).toBeOnTheScreen();
});

test('switching location replaces the reviews', async () => {
  await renderTwoLocations();

  await switchToUptown();

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Keller')).toBeNull();
});

test('switching location shows its cached list before any response', async () => {
  const app = await renderTwoLocations();
  await switchToUptown();
  await screen.findByText('Jonas Berg');
  await app.restart({ services: { httpAdapter: () => NO_RESPONSE } });
  await press(/^Switch location/);

  await press(/^Olivo Riverside/);

  expect(screen.getByText('Maya Keller')).toBeOnTheScreen();
});

test('the app starts at the last-used location', async () => {
  const app = await renderTwoLocations();
  await switchToUptown();

  await app.restart();

  expect(
    await screen.findByRole('button', { name: 'Switch location, Olivo Uptown' }),
  ).toBeOnTheScreen();
});

test('a link cannot show a review under another location', async () => {
  const app = await renderTwoLocations();

  await app.restart({ initialUrl: 'dinewick://locations/l2/reviews/r1' });

  expect(await screen.findByText('This review is no longer available')).toBeOnTheScreen();
});

test('a revoked role closes the open review and moves to another location', async () => {
  const app = await renderTwoLocations();
  await press(/^Maya Keller/);

  await keepLocations(app, [UPTOWN]);

  expect(await screen.findByText('You no longer have access to Olivo Riverside')).toBeOnTheScreen();
  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});

test('a revoked role removes that location’s reviews from storage', async () => {
  const app = await renderTwoLocations();
  await press(/^Maya Keller/);

  await keepLocations(app, [UPTOWN]);
  await screen.findByText('Jonas Berg');
  await app.restart();

  const storedCache = await AsyncStorage.getItem('dinewick.cache.m1');
  expect(storedCache).toContain('Jonas Berg');
  expect(storedCache).not.toContain('Maya Keller');
});

test('losing the last location shows the no-location message', async () => {
  const app = await renderTwoLocations();
  await press(/^Maya Keller/);

  await keepLocations(app, []);

  expect(await screen.findByText(/^No location is linked/)).toBeOnTheScreen();
});
