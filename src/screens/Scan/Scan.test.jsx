import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { enterText, press } from '../../testing';
import { openHolder, openLoyalty, PRIYA_QR_CONTENT, showToCamera } from '../../testing/fakeLoyalty';

const findHolderName = () => screen.findByRole('heading', { name: 'Priya Nair' });

async function openScanner(cameraFields) {
  const app = await openLoyalty();
  Object.assign(app.services.camera, cameraFields);
  await press('Scan');
  return app;
}

test('the camera starts once the permission prompt is accepted', async () => {
  const { services } = await openScanner({ permission: 'undetermined' });

  await press('Continue');

  expect(services.camera.scanner).toBeDefined();
});

test('a declined prompt leads to the system settings', async () => {
  const { services } = await openScanner({ permission: 'undetermined', promptResult: 'denied' });
  await press('Continue');

  await press('Open settings');

  expect(services.externalLinks.openSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts on return from the settings with the permission granted', async () => {
  const app = await openLoyalty();
  const { camera } = app.services;
  camera.permission = 'denied';
  await press('Scan');
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  camera.permission = 'granted';
  await act(async () => handleAppState('active'));

  expect(camera.scanner).toBeDefined();
});

test('a camera that fails to start says so', async () => {
  const { services } = await openScanner();

  await act(async () => services.camera.scanner.onError());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('the torch button turns the torch on', async () => {
  const { services } = await openScanner();

  await press('Turn torch on');

  expect(services.camera.scanner.isTorchOn).toBe(true);
});

test('a second code in the same frame is ignored', async () => {
  const { services } = await openScanner();

  await act(async () => {
    services.camera.scanner.onScan(PRIYA_QR_CONTENT);
    services.camera.scanner.onScan('dinewick:card:l1:GHJKMN');
  });

  expect(await findHolderName()).toBeOnTheScreen();
  expect(services.haptics.playScan).toHaveBeenCalledTimes(1);
});

test('the camera is off while a card is open', async () => {
  const { services } = await openHolder();

  expect(services.camera.scanner).toBeUndefined();
});

test('the next card is scanned one tap after a stamp', async () => {
  const app = await openHolder();
  await press('+1 stamp');

  await press('Scan next card');
  await showToCamera(app, 'dinewick:card:l1:GHJKMN');

  expect(await screen.findByText(/^GHJ-KMN isn’t a card of/)).toBeOnTheScreen();
});

test.each([
  ['another location’s card', 'dinewick:card:l2:ABCDEF'],
  ['a web address', 'https://example.com/menu'],
  ['a malformed code', 'dinewick:card:l1:AB'],
])('%s is refused, also offline', async (_, content) => {
  const app = await openScanner();
  await app.setOnline(false);

  await showToCamera(app, content);

  expect(screen.getByText('Card not found for this location')).toBeOnTheScreen();
});

test.each(['abcdef', ' ABC-DEF ', 'abc def', 'abc–def'])(
  'the typed code "%s" opens the card',
  async (text) => {
    await openScanner();

    await enterText('Card code', text);
    await press('Open card');

    expect(await findHolderName()).toBeOnTheScreen();
  },
);

test.each([
  ['ABC', 'Enter the 6 characters on the guest’s card'],
  ['ABC-D0F', /^Card not found for this location.*never 0, 1, I, L or O/],
  ['GHJ-KMN', 'Card not found for this location'],
])('the typed code "%s" is refused with its cause', async (text, message) => {
  await openScanner();

  await enterText('Card code', text);
  await press('Open card');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a search result opens the guest’s card', async () => {
  await openScanner();
  await press('Find by name');

  await enterText('Guest’s name', 'Pri');
  await press(/^Priya Nair, ABC-DEF · 3 stamps/);

  expect(await findHolderName()).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openScanner();
  await press('Find by name');

  await enterText('Guest’s name', 'Xavier');

  expect(await screen.findByText('No guest by that name')).toBeOnTheScreen();
});

test('an offline search shows no results of an earlier one', async () => {
  const app = await openScanner();
  await press('Find by name');
  await screen.findByText('Priya Nair');
  await app.setOnline(false);

  await enterText('Guest’s name', 'Xavier');

  expect(await screen.findByText('Search once you’re back online')).toBeOnTheScreen();
});
