import { act, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';

import { createFakeNotifications, getRequestBodies, press, renderApp, signIn } from '../testing';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

const getRegistrations = (server) => getRequestBodies(server, 'put', '/me/push-token');

async function renderRegistered() {
  const app = await renderApp();
  await waitFor(() => expect(getRegistrations(app.server)).toHaveLength(1));
  return app;
}

async function signOut() {
  await press('Settings');
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByRole('heading', { name: 'Welcome back' });
}

beforeEach(() => isRunningInExpoGo.mockReturnValue(false));

test('sign-in registers the device’s token', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await signIn();

  await waitFor(() =>
    expect(getRegistrations(server)).toEqual([{ platform: 'ios', token: 'aa11' }]),
  );
});

test('a rotated token is registered', async () => {
  const { server, notifications } = await renderRegistered();

  await act(async () => notifications.issueToken('bb22'));

  await waitFor(() => expect(getRegistrations(server).at(-1).token).toBe('bb22'));
});

test('a start without a connection registers on reconnection', async () => {
  const app = await renderApp({ isOnline: false });

  await app.setOnline(true);

  await waitFor(() => expect(getRegistrations(app.server)).toHaveLength(1));
});

test('signing out unregisters the token and removes delivered alerts', async () => {
  const { notifications } = await renderRegistered();

  await signOut();

  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('an unregistration that failed offline is repeated at the next start', async () => {
  const app = await renderRegistered();
  const unregisterNatively = app.notifications.unregisterForNotificationsAsync;
  unregisterNatively.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  await app.setOnline(false);
  await signOut();
  unregisterNatively.mockReset();

  await app.restart();

  await waitFor(() => expect(unregisterNatively).toHaveBeenCalledTimes(1));
});

test('a build without Firebase runs without a token', async () => {
  const notifications = createFakeNotifications();
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No FirebaseApp'));

  const { server } = await renderApp({ notifications });

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  expect(getRegistrations(server)).toEqual([]);
});

test('in Expo Go, the token calls that throw there are skipped', async () => {
  isRunningInExpoGo.mockReturnValue(true);

  const { notifications } = await renderApp();
  await screen.findByText('No reviews yet');

  expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(notifications.addPushTokenListener).not.toHaveBeenCalled();
});
