import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';

const CACHE_WRITE_THROTTLE_MS = 1_000;

async function storeSession(member) {
  const state = { session: { token: 'token-1', member } };
  await AsyncStorage.setItem('dinewick.session', JSON.stringify({ state, version: 0 }));
}

async function startApp({
  server,
  isOnline = true,
  notifications = createFakeNotifications(),
  initialUrl,
  services: serviceOverrides,
}) {
  const services = {
    ...createFakeServices(server, { isOnline, notifications, initialUrl }),
    ...serviceOverrides,
  };
  render(<App services={services} />);
  await screen.findAllByRole('heading');

  return {
    server,
    services,
    notifications,
    setOnline: (isConnected) => act(async () => services.networkStatus.setConnected(isConnected)),
    /** Delivers a socket event, such as `('change', {locationId, resource, id})`. */
    receiveEvent: (eventName, payload) =>
      act(async () => services.createSocket().receive(eventName, payload)),
    /** Quits the app and starts it again on the same storage and server. */
    async restart(options) {
      await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_THROTTLE_MS));
      screen.unmount();
      return startApp({ server, notifications, services: serviceOverrides, ...options });
    },
  };
}

/**
 * Renders the whole app against `server` (see `createFakeServer`), signed in as `server.member`
 * unless `isSignedIn` is false. `services` replaces individual fakes.
 */
export async function renderApp({
  server = createFakeServer(),
  isSignedIn = true,
  ...options
} = {}) {
  if (isSignedIn) {
    await storeSession(server.member);
  }
  return startApp({ server, ...options });
}

/** Waits for the control with the accessible `name` and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: it may wait for a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Waits for the field with `label` and replaces its text. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function signIn({ email = 'sofia@example.com', password = 'secret' } = {}) {
  await enterText('Email', email);
  await enterText('Password', password);
  await press('Sign in');
}
