import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  buildReview,
  createFakeServer,
  enterText,
  getRequestBodies,
  press,
  renderApp,
} from '../../testing';

const renderWithReview = () =>
  renderApp({ server: createFakeServer({ reviews: [buildReview()] }) });

async function signOut() {
  await press('Settings');
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByRole('heading', { name: 'Welcome back' });
}

test('Settings shows the app’s version', async () => {
  await renderApp();

  await press('Settings');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('offline, Settings says when its data was loaded', async () => {
  const app = await renderWithReview();
  await screen.findByText('Maya Keller');
  await app.restart({ isOnline: false });

  await press('Settings');

  expect(screen.getByRole('status')).toHaveTextContent(/Offline.*Last updated \d\d:\d\d/);
});

test('offline, Settings gives no time for a member that was never fetched', async () => {
  await renderApp({ isOnline: false });

  await press('Settings');

  expect(screen.getByRole('status')).not.toHaveTextContent(/Last updated/);
});

test('signing out revokes the token', async () => {
  const { server } = await renderApp();

  await signOut();

  expect(getRequestBodies(server, 'post', '/auth/logout')).toHaveLength(1);
});

test('signing out offline leaves no token or review in storage', async () => {
  const firstRun = await renderWithReview();
  await screen.findByText('Maya Keller');
  const app = await firstRun.restart({ isOnline: false });

  await signOut();
  await app.restart();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(entries.join()).not.toMatch(/Maya Keller|token-1/);
});

test('signing out warns about an unsent draft', async () => {
  const app = await renderWithReview();
  await press(/^Maya Keller/);
  await press('Edit');
  await enterText('Reply', 'Grazie!');
  await app.restart();

  await press('Settings');
  await press('Sign out');

  expect(screen.getByText(/You’ll lose 1 unsent draft\./)).toBeOnTheScreen();
});
