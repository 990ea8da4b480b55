import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildPage, getRequestBodies, press, signIn, UPTOWN } from '../testing';
import {
  advanceTime,
  buildHolder,
  createLoyaltyServer,
  findStampDots,
  listEvents,
  openHolder,
  openLoyalty,
  PRIYA_QR_CONTENT,
  showToCamera,
} from '../testing/fakeLoyalty';

const STAMPS_URL = '/holders/h1/stamps';
const HOLDER_EVENT = { locationId: 'l1', resource: 'holder', id: 'h1' };
const ENTRY = {
  clientId: 'c1',
  locationId: 'l1',
  code: 'ABCDEF',
  amount: 1,
  at: '2027-01-11T13:00:00Z',
};

const countPosts = (server) => getRequestBodies(server, 'post', STAMPS_URL).length;
const readEntries = async () =>
  JSON.parse(await AsyncStorage.getItem('dinewick.stamp-queue')).entries;
const waitForEmptyQueue = () => waitFor(async () => expect(await readEntries()).toEqual([]));

function storeEntries(entries) {
  return AsyncStorage.setItem('dinewick.stamp-queue', JSON.stringify({ version: 1, entries }));
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** Makes the server record each stamp at once, and respond only after the returned function runs. */
function holdResponses(server) {
  const { promise, resolve } = createDeferred();
  server.api.onPost(STAMPS_URL).reply((request) => {
    const response = server.acceptStamps(request);
    return promise.then(() => response);
  });
  return () => act(async () => resolve());
}

/** Makes the server record each stamp but respond with a 500. Returns the function that ends it. */
function loseResponses(server) {
  server.api.onPost(STAMPS_URL).reply((request) => {
    server.acceptStamps(request);
    return [500];
  });
  return () => server.api.onPost(STAMPS_URL).reply(server.acceptStamps);
}

test('an offline stamp shows at once', async () => {
  const app = await openHolder();
  await app.setOnline(false);

  await press('+1 stamp');

  expect(await findStampDots('4 of 10 stamps')).toBeOnTheScreen();
  expect(screen.getByText('1 to send')).toBeOnTheScreen();
});

test('an offline stamp is sent on reconnect with the time of the tap', async () => {
  const app = await openHolder();
  await app.setOnline(false);
  jest.setSystemTime(new Date('2027-01-11T14:05:00Z'));
  await press('+1 stamp');
  await advanceTime(60_000);

  await app.setOnline(true);

  await waitForEmptyQueue();
  expect(getRequestBodies(app.server, 'post', STAMPS_URL)).toEqual([
    { amount: 1, clientId: expect.any(String), at: '2027-01-11T14:05:00.000Z' },
  ]);
});

test('a card that this phone has never seen shows its code and pending stamps', async () => {
  const app = await openLoyalty();
  await app.setOnline(false);
  await press('Scan');
  await showToCamera(app, PRIYA_QR_CONTENT);

  await press('+1 stamp');

  expect(screen.getByRole('heading', { name: 'Card ABC-DEF' })).toBeOnTheScreen();
  expect(screen.getByLabelText('1 stamp waiting to send')).toBeOnTheScreen();
});

test('a stamp is sent after a restart', async () => {
  const app = await openHolder();
  await app.setOnline(false);
  await press('+1 stamp');

  await app.restart();

  await waitForEmptyQueue();
  expect(listEvents(app.server)).toEqual(['stamp 1']);
});

test('a refetch that already includes a queued stamp does not count it twice', async () => {
  const app = await openHolder();
  holdResponses(app.server);
  await press('+1 stamp');
  await waitFor(() => expect(listEvents(app.server)).toEqual(['stamp 1']));

  await app.receiveEvent('change', HOLDER_EVENT);
  await advanceTime(100);

  expect(screen.getByRole('img', { name: '4 of 10 stamps' })).toBeOnTheScreen();
  expect(screen.getAllByText('1 stamp')).toHaveLength(1);
});

test('a refetch from before the stamp does not hide it when it arrives late', async () => {
  const app = await openHolder();
  const { promise, resolve } = createDeferred();
  const staleResponse = [200, buildPage([buildHolder()])];
  const responses = [promise, staleResponse];
  app.server.api.onGet('/locations/l1/holders').reply(() => responses.shift());
  await app.receiveEvent('change', HOLDER_EVENT);
  await press('+1 stamp');
  await waitForEmptyQueue();

  resolve(staleResponse);
  await advanceTime(100);

  expect(screen.getByRole('img', { name: '4 of 10 stamps' })).toBeOnTheScreen();
});

test('a stamp whose response was lost is recorded and shown once', async () => {
  const { server } = await openHolder();
  const restoreResponses = loseResponses(server);
  await press('+1 stamp');
  await waitFor(() => expect(countPosts(server)).toBe(2));

  restoreResponses();

  await waitForEmptyQueue();
  expect(listEvents(server)).toEqual(['stamp 1']);
  expect(await findStampDots('4 of 10 stamps')).toBeOnTheScreen();
});

test('Undo of a stamp that was never sent makes no request', async () => {
  const app = await openHolder();
  await app.setOnline(false);
  await press('+1 stamp');

  await press('Undo last action');
  await app.setOnline(true);
  await advanceTime(1_000);

  expect(await findStampDots('3 of 10 stamps')).toBeOnTheScreen();
  expect(countPosts(app.server)).toBe(0);
});

test('Undo during the request reverses the stamp on the server', async () => {
  const { server } = await openHolder();
  const releaseResponses = holdResponses(server);
  await press('+1 stamp');
  await waitFor(() => expect(countPosts(server)).toBe(1));

  await press('Undo last action');
  expect(screen.getByRole('img', { name: '3 of 10 stamps' })).toBeOnTheScreen();
  await releaseResponses();

  await waitForEmptyQueue();
  expect(listEvents(server)).toEqual(['undo 1', 'stamp 1']);
});

test('Undo after a lost response reverses the stamp, also across a restart', async () => {
  const app = await openHolder();
  const restoreResponses = loseResponses(app.server);
  await press('+1 stamp');
  await waitFor(() => expect(countPosts(app.server)).toBe(1));
  await app.setOnline(false);
  await press('Undo last action');
  restoreResponses();

  await app.restart();

  await waitForEmptyQueue();
  expect(listEvents(app.server)).toEqual(['undo 1', 'stamp 1']);
});

test.each([429, 500])('a %i is retried after 1, 2 and 4 seconds', async (status) => {
  const { server } = await openHolder();
  const requestTimes = [];
  server.api.onPost(STAMPS_URL).reply(() => {
    requestTimes.push(Date.now());
    return [status, { code: 'failure', message: 'Try later' }];
  });

  await press('+1 stamp');
  await advanceTime(10_000);

  expect(requestTimes.map((time) => time - requestTimes[0])).toEqual([0, 1_000, 3_000, 7_000]);
});

test('a return to the foreground retries without waiting for the backoff', async () => {
  const { server } = await openHolder();
  loseResponses(server);
  await press('+1 stamp');
  await advanceTime(0);

  await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));
  await advanceTime(0);

  expect(countPosts(server)).toBe(2);
});

test('a card that keeps failing does not hold back another card', async () => {
  const baseline = { holderId: 'h2', stamps: 0, rewardsAvailable: 0 };
  await storeEntries([{ ...ENTRY, clientId: 'c0', code: 'GHJKMN', baseline }, ENTRY]);
  const server = createLoyaltyServer();
  server.api.onPost('/holders/h2/stamps').reply(500);

  await openLoyalty({ server });

  await waitFor(() => expect(listEvents(server)).toEqual(['stamp 1']));
});

test('a stamp outlives an expired session', async () => {
  const { server } = await openHolder();
  server.api.onPost(STAMPS_URL).reply(401, { code: 'unauthorized', message: 'Sign in' });
  await press('+1 stamp');
  await screen.findByRole('button', { name: 'Sign in' });
  server.api.onPost(STAMPS_URL).reply(server.acceptStamps);

  await signIn();

  await waitForEmptyQueue();
  expect(listEvents(server)).toEqual(['stamp 1']);
});

test('a member of another location neither sends nor sees a stored stamp', async () => {
  await storeEntries([ENTRY]);
  const server = createLoyaltyServer({ member: buildMember({ locations: [UPTOWN] }) });

  await openLoyalty({ server });
  await advanceTime(5_000);

  expect(await readEntries()).toEqual([ENTRY]);
  expect(screen.queryByText(/waiting to send/)).toBeNull();
});

test('a stamp refused because the role was revoked waits for another member', async () => {
  const { server } = await openHolder();
  server.member = buildMember({ locations: [UPTOWN] });
  server.api.onPost(STAMPS_URL).reply(404, { code: 'not_found', message: 'Not found' });

  await press('+1 stamp');
  await advanceTime(500);

  expect(await readEntries()).toEqual([expect.not.objectContaining({ refusal: 'Not found' })]);
});

test('a refused stamp shows its reason and is not counted', async () => {
  const { server } = await openHolder();
  server.api.onPost(STAMPS_URL).reply(409, { code: 'conflict', message: 'This card is closed' });

  await press('+1 stamp');

  expect(await screen.findByText(/^This card is closed/)).toBeOnTheScreen();
  expect(await findStampDots('3 of 10 stamps')).toBeOnTheScreen();
});

test('a stamp for an unknown code stays visible until it is dismissed', async () => {
  await storeEntries([{ ...ENTRY, code: 'GHJKMN' }]);
  await openLoyalty();
  await screen.findByText('Card not found for this location GHJ-KMN · Today, 13:00');

  await press('Dismiss');

  expect(screen.queryByText('1 stamp not added')).toBeNull();
  expect(await readEntries()).toEqual([]);
});

test('a stamp that cannot be stored is reported, and neither shown nor sent', async () => {
  const { server } = await openHolder();
  await advanceTime(2_000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await press('+1 stamp');

  expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
  expect(await findStampDots('3 of 10 stamps')).toBeOnTheScreen();
  expect(countPosts(server)).toBe(0);
});

test('unreadable stored data is reported on the Loyalty tab', async () => {
  await AsyncStorage.setItem('dinewick.stamp-queue', '{"version":1,"entr');

  await openLoyalty();

  expect(await screen.findByText('Some unsent stamps couldn’t be read')).toBeOnTheScreen();
});

test('signing out with unsent stamps says so and keeps them', async () => {
  await storeEntries([{ ...ENTRY, amount: 2 }]);
  await openLoyalty({ isOnline: false });
  await press('Settings');
  await press('Sign out');
  expect(screen.getByText(/This phone keeps 2 unsent stamps/)).toBeOnTheScreen();

  await press('Yes, sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(await readEntries()).toEqual([{ ...ENTRY, amount: 2 }]);
});
