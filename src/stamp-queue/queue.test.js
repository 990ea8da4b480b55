import AsyncStorage from '@react-native-async-storage/async-storage';

import { projectBalance } from './balance';
import { createStampQueue, MAX_ENTRY_COUNT } from './queue';

const STORAGE_KEY = 'dinewick.stamp-queue';
const STAMP = { locationId: 'l1', code: 'ABCDEF', amount: 2 };
const ENTRY = { ...STAMP, clientId: 'c1', at: '2027-01-11T13:00:00.000Z' };
const BASELINE = { holderId: 'h1', stamps: 3, rewardsAvailable: 0 };

function storeEntries(entries) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, entries }));
}

test('an entry is stored in format version 1', async () => {
  await createStampQueue().addEntry(STAMP);

  expect(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY))).toEqual({
    version: 1,
    hasUnreadableData: false,
    entries: [{ ...STAMP, clientId: expect.any(String), at: '2027-01-11T14:00:00.000Z' }],
  });
});

test('concurrent additions are all stored after the entries of an earlier run', async () => {
  await storeEntries([ENTRY]);
  const queue = createStampQueue();

  await Promise.all([3, 4, 5].map((amount) => queue.addEntry({ ...STAMP, amount })));

  const entries = await createStampQueue().readEntries();
  expect(entries.map(({ amount }) => amount)).toEqual([2, 3, 4, 5]);
});

test('a failed write rejects and adds no entry', async () => {
  const queue = createStampQueue();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(queue.addEntry(STAMP)).rejects.toThrow('storage is full or unavailable');

  expect(await queue.readEntries()).toEqual([]);
});

test('a failed read never lets a write replace the stored entries', async () => {
  await storeEntries([ENTRY]);
  const queue = createStampQueue();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await expect(queue.addEntry(STAMP)).rejects.toThrow('storage is full or unavailable');

  expect(await queue.readEntries()).toEqual([ENTRY]);
});

test.each([
  ['truncated JSON', '{"version":1,"entr'],
  ['a JSON null', 'null'],
  ['another format version', '{"version":2,"entries":[]}'],
])('%s is backed up and reported', async (_, text) => {
  await AsyncStorage.setItem(STORAGE_KEY, text);
  const queue = createStampQueue();

  await queue.readEntries();

  expect(queue.store.getState()).toEqual({ entries: [], hasUnreadableData: true });
  expect(await AsyncStorage.getItem(`${STORAGE_KEY}.unreadable.1799676000000`)).toBe(text);
});

test('valid entries are kept beside invalid ones', async () => {
  await storeEntries([null, { clientId: 'c0' }, ENTRY]);

  expect(await createStampQueue().readEntries()).toEqual([ENTRY]);
});

test('a full queue refuses another entry and names the limit', async () => {
  await storeEntries(Array(MAX_ENTRY_COUNT).fill(ENTRY));

  await expect(createStampQueue().addEntry(STAMP)).rejects.toThrow('2,000 unsent entries');
});

test.each([
  ['no entry leaves a balance above a lowered requirement', 12, [], [12, 0]],
  ['an entry applies a lowered requirement repeatedly', 19, [ENTRY], [1, 2]],
  [
    'a baseline replaces a holder that includes the entry',
    5,
    [{ ...ENTRY, baseline: BASELINE }],
    [5, 0],
  ],
  ['an undone entry adds nothing', 5, [{ ...ENTRY, baseline: BASELINE, isUndone: true }], [3, 0]],
])('projectBalance: %s', (_, holderStamps, entries, [stamps, rewardsAvailable]) => {
  const holder = { stamps: holderStamps, rewardsAvailable: 0 };

  expect(projectBalance(holder, entries, 10)).toEqual({ stamps, rewardsAvailable });
});
