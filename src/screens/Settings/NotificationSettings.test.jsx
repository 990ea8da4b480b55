import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifications, getRequestBodies, press, renderApp } from '../../testing';

const BANNER_TITLE = 'Notifications are off on this phone';

const getSwitch = (name) => screen.getByRole('switch', { name });
const flipSwitch = (name) => act(async () => fireEvent(getSwitch(name), 'valueChange'));

async function openSettings(notificationOptions) {
  const app = await renderApp({ notifications: createFakeNotifications(notificationOptions) });
  await press('Settings');
  return app;
}

test.each([
  ['New review', { newReview: false }],
  ['New feedback', { newFeedback: false }],
  ['Weekly summary', { weekly: false }],
])('switching off %s saves only that toggle', async (name, expectedBody) => {
  const { server } = await openSettings();

  await flipSwitch(name);

  await waitFor(() => expect(getSwitch(name)).not.toBeChecked());
  expect(getRequestBodies(server, 'patch', '/me/prefs')).toEqual([expectedBody]);
});

test('a toggle that fails to save returns and says why', async () => {
  const { server } = await openSettings();
  server.api.onPatch('/me/prefs').reply(500);

  await flipSwitch('New review');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  await waitFor(() => expect(getSwitch('New review')).toBeChecked());
});

test('offline, the toggles are disabled with a reason', async () => {
  const app = await openSettings();

  await app.setOnline(false);

  expect(getSwitch('New review')).toBeDisabled();
  expect(screen.getByText('You can change these once you’re back online.')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const { services } = await openSettings({ permission: 'denied' });

  await press('Open settings');

  expect(services.externalLinks.openSettings).toHaveBeenCalledTimes(1);
});

test('the banner is gone on return from granting the permission', async () => {
  const { notifications } = await openSettings({ permission: 'denied' });
  await screen.findByText(BANNER_TITLE);

  focusManager.setFocused(false);
  notifications.permission = 'granted';
  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen());
});

test('refusing the system’s dialog turns the banner into a link to the settings', async () => {
  await openSettings({ permission: 'undetermined', answer: 'denied' });
  await press('Not now');

  await press('Allow notifications');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
