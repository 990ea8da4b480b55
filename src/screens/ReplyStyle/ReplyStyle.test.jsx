import { screen } from '@testing-library/react-native';

import {
  buildMember,
  createFakeServer,
  enterText,
  getRequestBodies,
  press,
  renderApp,
} from '../../testing';
import { createSettingsServer, STYLE_URL } from '../../testing/fakeSettings';

async function openReplyStyle() {
  const app = await renderApp({ server: createSettingsServer() });
  await press('Settings');
  await press(/^Reply style/);
  await screen.findByText('A warm reply from Sofia');
  return app;
}

test('the example follows the tone', async () => {
  await openReplyStyle();

  await press(/^Formal/, 'radio');

  expect(await screen.findByText('A formal reply from Sofia')).toBeOnTheScreen();
});

test('the chosen tone is described', async () => {
  await openReplyStyle();

  await press(/^Formal/, 'radio');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Formal/);
  expect(screen.getByText('Polite and polished')).toBeOnTheScreen();
});

test('the example follows the sign-off', async () => {
  await openReplyStyle();

  await enterText('Sign-off', 'the Olivo team');

  expect(await screen.findByText('A warm reply from the Olivo team')).toBeOnTheScreen();
});

test('Save sends the style and returns to Settings', async () => {
  const { server } = await openReplyStyle();
  await press(/^Playful/, 'radio');
  await enterText('Sign-off', '');

  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(getRequestBodies(server, 'put', STYLE_URL)).toEqual([{ tone: 'playful', signOff: '' }]);
});

test('a failed save is shown, and the typed sign-off is kept', async () => {
  const { server } = await openReplyStyle();
  server.api.onPut(STYLE_URL).reply(500, { code: 'server_error', message: 'Try again soon.' });
  await enterText('Sign-off', 'Marco');

  await press('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-off')).toHaveDisplayValue('Marco');
});

test('a colleague’s save keeps the typed sign-off', async () => {
  const { server, receiveEvent } = await openReplyStyle();
  await enterText('Sign-off', 'Marco');
  server.api.onGet(STYLE_URL).reply(200, { tone: 'formal', signOff: 'Elena' });

  await receiveEvent('change', { locationId: 'l1', resource: 'reply_style', id: null });

  expect(await screen.findByText('A formal reply from Marco')).toBeOnTheScreen();
});

test('a sign-off over the limit is explained while typing', async () => {
  await openReplyStyle();

  await enterText('Sign-off', 'x'.repeat(101));

  expect(await screen.findByText('Use at most 100 characters')).toBeOnTheScreen();
});

test('leaving with an unsaved tone asks first', async () => {
  await openReplyStyle();
  await press(/^Formal/, 'radio');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Save is disabled offline', async () => {
  const { setOnline } = await openReplyStyle();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('staff have no Reply style row', async () => {
  await renderApp({ server: createFakeServer({ member: buildMember({ role: 'staff' }) }) });

  await press('Settings');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.queryByText('Reply style')).toBeNull();
});
