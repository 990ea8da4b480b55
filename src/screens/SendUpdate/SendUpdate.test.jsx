import { screen } from '@testing-library/react-native';

import { enterText, getRequestBodies, press } from '../../testing';
import { createLoyaltyServer, openLoyalty } from '../../testing/fakeLoyalty';

const UPDATES_URL = '/locations/l1/updates';
const PAST_UPDATE = {
  id: 'u1',
  title: 'Open late',
  body: 'Until midnight.',
  sentAt: '2027-01-08T09:00:00Z',
  status: 'sent',
  recipientCount: 284,
  deliveredCount: 280,
};

async function writeUpdate(serverFields) {
  const app = await openLoyalty({ server: createLoyaltyServer(serverFields) });
  app.server.api.onPost(UPDATES_URL).reply(201, PAST_UPDATE);
  await press(/^Send update/);
  await enterText('Title', 'Truffle week ');
  await enterText('Message', 'Until Sunday.');
  return app;
}

test('the preview follows the typed text', async () => {
  await writeUpdate();

  expect(screen.getByText('Truffle week')).toBeOnTheScreen();
  expect(screen.getByText('Until Sunday.')).toBeOnTheScreen();
});

test('an update is sent after a confirmation that names the recipient count', async () => {
  const { server } = await writeUpdate();
  await press('Send');
  await screen.findByText('Send to 284 card holders?');

  await press('Yes, send update');

  await screen.findByText('Your update is on its way');
  expect(getRequestBodies(server, 'post', UPDATES_URL)).toEqual([
    { title: 'Truffle week', body: 'Until Sunday.' },
  ]);
});

test('a declined confirmation sends nothing', async () => {
  const { server } = await writeUpdate();
  await press('Send');

  await press('Keep editing');

  expect(getRequestBodies(server, 'post', UPDATES_URL)).toEqual([]);
});

test('the 24-hour refusal is shown and the text is kept', async () => {
  const { server } = await writeUpdate();
  server.api
    .onPost(UPDATES_URL)
    .reply(429, { code: 'update_limit', message: 'One update per 24 hours' });

  await press('Send');
  await press('Yes, send update');

  expect(await screen.findByText('One update per 24 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Until Sunday.');
});

test.each([
  ['Title', 61, 'Use at most 60 characters'],
  ['Message', 241, 'Use at most 240 characters'],
])('a %s of %i characters names the limit', async (label, length, message) => {
  await writeUpdate();

  await enterText(label, 'a'.repeat(length));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('offline, Send is disabled', async () => {
  const app = await writeUpdate();

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a past update shows how many holders it reached', async () => {
  await writeUpdate({ updates: [PAST_UPDATE] });

  expect(await screen.findByText('8 Jan, 09:00 · Reached 280 of 284 holders')).toBeOnTheScreen();
});
