import { screen } from '@testing-library/react-native';

import {
  buildMember,
  createFakeNotifications,
  createFakeServer,
  press,
  renderApp,
  signIn,
} from '../../testing';

const PROMPT_TITLE = 'Don’t keep a guest waiting';

function renderUnasked(options) {
  const notifications = createFakeNotifications({ permission: 'undetermined' });
  return renderApp({ notifications, ...options });
}

test('the reason appears after sign-in, before the system’s dialog', async () => {
  const { notifications } = await renderUnasked({ isSignedIn: false });
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  await signIn();

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('accepting opens the system’s dialog', async () => {
  const { notifications } = await renderUnasked();

  await press('Turn on notifications');

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('Not now is remembered after a restart', async () => {
  const app = await renderUnasked();
  await press('Not now');

  await app.restart();
  await press('Settings');
  await screen.findByText('Notifications are off on this phone');

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('staff are asked only once they switch a toggle on', async () => {
  const prefs = { newReview: false, newFeedback: false, weekly: false };
  await renderUnasked({
    server: createFakeServer({ member: buildMember({ role: 'staff', prefs }) }),
  });
  await press('Settings');
  await screen.findByText('Notifications are off on this phone');
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

  await press('New feedback', 'switch');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});
