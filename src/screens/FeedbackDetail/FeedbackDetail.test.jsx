import { screen, waitFor } from '@testing-library/react-native';

import { buildMember, getRequestBodies, press } from '../../testing';
import { openCase } from '../../testing/fakeFeedback';

const CLOSED = { status: 'closed', closedAt: '2027-01-11T09:30:00Z', closedByName: 'Elena Marsh' };
const CASE_EVENT = { locationId: 'l1', resource: 'feedback', id: 'c1' };

const queryButton = (name) => screen.queryByRole('button', { name });
const getChanges = (server) => getRequestBodies(server, 'patch', '/feedback/c1');

test.each([
  ['Call', 'tel:+442079460123'],
  [
    'WhatsApp',
    'https://wa.me/442079460123?text=Hello%20Daniel%20Roth%2C%20this%20is%20Sofia%20Rossi%20from%20Olivo%20Riverside.%20Thank%20you%20for%20your%20feedback.',
  ],
  [
    'Email, daniel@example.com',
    'mailto:daniel@example.com?subject=Your%20feedback%20to%20Olivo%20Riverside',
  ],
])('%s opens its link and moves the case to in progress', async (buttonName, expectedUrl) => {
  const { services, storedCase } = await openCase();

  await press(buttonName);

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(expectedUrl);
  await waitFor(() => expect(storedCase.status).toBe('in_progress'));
});

test('an email address cannot add header fields to the link', async () => {
  const { services } = await openCase({ email: 'a?bcc=b&c@example.com' });

  await press(/^Email/);

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
    'mailto:a%3Fbcc%3Db%26c@example.com?subject=Your%20feedback%20to%20Olivo%20Riverside',
  );
});

test('a device that cannot call says so, and the case stays open', async () => {
  const { services, server } = await openCase();
  services.externalLinks.openUrl.mockRejectedValue(new Error('No handler'));

  await press('Call');

  expect(await screen.findByText('This device can’t make phone calls.')).toBeOnTheScreen();
  expect(screen.queryByText('In progress')).toBeNull();
  expect(getChanges(server)).toEqual([]);
});

test('a case without a phone number has no Call or WhatsApp', async () => {
  await openCase({ phone: null, formattedPhone: null, whatsappNumber: null });

  await screen.findByText('daniel@example.com');

  expect([queryButton('Call'), queryButton('WhatsApp')]).toEqual([null, null]);
});

test('an offline call shows as in progress at once', async () => {
  const { setOnline } = await openCase();
  await screen.findByRole('button', { name: 'Call' });
  await setOnline(false);

  await press('Call');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test('an offline call is sent after a restart and a reconnect', async () => {
  const { setOnline, restart, storedCase } = await openCase();
  await screen.findByRole('button', { name: 'Call' });
  await setOnline(false);
  await press('Call');
  const restartedApp = await restart({ isOnline: false });

  await restartedApp.setOnline(true);

  await waitFor(() => expect(storedCase.status).toBe('in_progress'));
});

test('a case that was closed during an offline call shows as closed', async () => {
  const { setOnline, storedCase } = await openCase();
  await screen.findByRole('button', { name: 'Call' });
  await setOnline(false);
  await press('Call');
  Object.assign(storedCase, CLOSED);

  await setOnline(true);

  expect(await screen.findByText('Closed by Elena Marsh')).toBeOnTheScreen();
  expect(screen.queryByText('In progress')).toBeNull();
});

test('a confirmed Close case shows who closed it and when', async () => {
  await openCase();

  await press('Close case');
  await press('Yes, close case');

  expect(await screen.findByText('Closed by Sofia Rossi')).toBeOnTheScreen();
  expect(screen.getByText('Today, 14:00')).toBeOnTheScreen();
});

test('a cancelled Close case sends nothing', async () => {
  const { server } = await openCase();

  await press('Close case');
  await press('Cancel');

  expect(getChanges(server)).toEqual([]);
});

test('a closed case has left the Open list on going back', async () => {
  await openCase();
  await press('Close case');
  await press('Yes, close case');

  await press('Back');

  expect(await screen.findByText('No open cases')).toBeOnTheScreen();
});

test('a refused Close case shows the server’s message', async () => {
  const { server } = await openCase();
  server.api.onPatch('/feedback/c1').reply(403, { code: 'owner_only', message: 'Owners only' });

  await press('Close case');
  await press('Yes, close case');

  expect(await screen.findByText('Owners only')).toBeOnTheScreen();
});

test('Close case is disabled offline', async () => {
  const { setOnline } = await openCase();
  await screen.findByRole('button', { name: 'Close case' });

  await setOnline(false);

  expect(queryButton('Close case')).toBeDisabled();
});

test('a case that a colleague closed can be reopened', async () => {
  const { storedCase, receiveEvent } = await openCase();
  Object.assign(storedCase, CLOSED);
  await receiveEvent('change', CASE_EVENT);

  await press('Reopen case');

  expect(await screen.findByRole('button', { name: 'Close case' })).toBeOnTheScreen();
});

test('a confirmed Delete case returns to a list without it', async () => {
  await openCase();

  await press('Delete case');
  await press('Yes, delete case');

  expect(await screen.findByText('No open cases')).toBeOnTheScreen();
});

test('staff can call, but cannot close or delete', async () => {
  await openCase({}, { member: buildMember({ role: 'staff' }) });

  expect(await screen.findByRole('button', { name: 'Call' })).toBeEnabled();
  expect([queryButton('Close case'), queryButton('Delete case')]).toEqual([null, null]);
});

test('a case that a colleague deleted says so', async () => {
  const { server, receiveEvent } = await openCase();

  server.cases = [];
  await receiveEvent('change', CASE_EVENT);

  expect(await screen.findByText('This feedback is no longer available')).toBeOnTheScreen();
});

test('opening a case marks it read', async () => {
  const { server } = await openCase();

  await waitFor(() =>
    expect(getRequestBodies(server, 'post', '/feedback/c1/read')).toHaveLength(1),
  );
});

test('the photo opens full screen', async () => {
  await openCase({ photoStatus: 'ready' });

  await press('Open the guest’s photo');

  expect(await screen.findByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});

test('a photo that could not be decoded is explained', async () => {
  await openCase({ photoStatus: 'failed' });

  expect(await screen.findByText(/attached a photo, but it couldn’t be read/)).toBeOnTheScreen();
});
