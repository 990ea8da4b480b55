import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, getRequestBodies, press } from '../../testing';
import { applyCaseChange, openCase } from '../../testing/fakeFeedback';

const COLLEAGUE_NOTES = {
  notes: 'Table 4.\nCalled twice.',
  notesVersion: 2,
  notesEditorName: 'Marco Silva',
};

const getNotesText = () => screen.getByLabelText('Notes').props.value;

async function waitForStoredNotes(storedCase, expectedNotes) {
  await waitFor(() => expect(storedCase.notes).toBe(expectedNotes), { timeout: 10_000 });
}

async function causeConflict() {
  const app = await openCase({ notes: 'Table 4.', notesVersion: 1 });
  await enterText('Notes', 'Table 4.\nAsk the kitchen.');
  Object.assign(app.storedCase, COLLEAGUE_NOTES);
  await screen.findByText('Marco Silva changed these notes while you were writing');
  return app;
}

test('continuous typing is saved in one request', async () => {
  const { server } = await openCase();

  await enterText('Notes', 'Ask');
  await enterText('Notes', 'Ask the kitchen');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRequestBodies(server, 'patch', '/feedback/c1')).toEqual([
    { notes: 'Ask the kitchen', notesVersion: 0 },
  ]);
});

test('notes are saved after leaving the screen at once', async () => {
  const { storedCase } = await openCase();
  await enterText('Notes', 'Ask the kitchen');

  await press('Back');

  await waitForStoredNotes(storedCase, 'Ask the kitchen');
});

test('notes typed offline are saved after a restart and a reconnect', async () => {
  const { setOnline, restart, storedCase } = await openCase();
  await screen.findByLabelText('Notes');
  await setOnline(false);
  await enterText('Notes', 'Ask the kitchen');
  await screen.findByText('Saved on this phone');

  await restart({ isOnline: true });

  await waitForStoredNotes(storedCase, 'Ask the kitchen');
});

test('text typed during a save is saved next', async () => {
  const { server, storedCase } = await openCase();
  const responders = [];
  server.api.onPatch('/feedback/c1').reply(async ({ data }) => {
    if (responders.length === 0) {
      await new Promise((resolve) => responders.push(resolve));
    }
    return applyCaseChange(storedCase, JSON.parse(data));
  });
  await enterText('Notes', 'Ask');
  await waitFor(() => expect(responders).toHaveLength(1));

  await enterText('Notes', 'Ask the kitchen');
  await act(async () => responders[0]());

  await waitForStoredNotes(storedCase, 'Ask the kitchen');
});

test('a save whose response was lost does not conflict with the next one', async () => {
  const { server, storedCase } = await openCase();
  server.api.onPatch('/feedback/c1').reply(({ data }) => {
    const response = applyCaseChange(storedCase, JSON.parse(data));
    return server.api.history.patch.length === 1 ? [500] : response;
  });
  await enterText('Notes', 'Ask');
  await screen.findByText('Not saved, retrying');

  await enterText('Notes', 'Ask the kitchen');

  await waitForStoredNotes(storedCase, 'Ask the kitchen');
});

test('a colleague’s notes appear live while nothing is being typed', async () => {
  const { storedCase, receiveEvent } = await openCase();
  await screen.findByLabelText('Notes');

  Object.assign(storedCase, COLLEAGUE_NOTES);
  await receiveEvent('change', { locationId: 'l1', resource: 'feedback', id: 'c1' });

  await waitFor(() => expect(getNotesText()).toBe('Table 4.\nCalled twice.'));
});

test('a conflict keeps the draft and shows the colleague’s notes', async () => {
  await causeConflict();

  expect(getNotesText()).toBe('Table 4.\nAsk the kitchen.');
  expect(screen.getByText('Table 4.\nCalled twice.')).toBeOnTheScreen();
});

test.each([
  ['Keep both', 'Table 4.\nCalled twice.\nAsk the kitchen.'],
  ['Keep mine', 'Table 4.\nAsk the kitchen.'],
  ['Keep theirs', 'Table 4.\nCalled twice.'],
])('%s resolves a conflict', async (choice, expectedNotes) => {
  const { storedCase } = await causeConflict();

  await press(choice);

  await screen.findByText('Saved');
  expect([getNotesText(), storedCase.notes]).toEqual([expectedNotes, expectedNotes]);
});

test('an unresolved conflict is marked in the list', async () => {
  await causeConflict();

  await press('Back');

  expect(await screen.findByText('Your notes aren’t saved yet')).toBeOnTheScreen();
});

test('a conflict that arises on another screen is announced', async () => {
  const { storedCase } = await openCase();
  await enterText('Notes', 'Ask the kitchen');
  await press('Back');

  Object.assign(storedCase, COLLEAGUE_NOTES);

  expect(await screen.findByText(/about Daniel Roth weren’t saved: someone/)).toBeOnTheScreen();
});

test('a draft in conflict is discarded when the case is deleted', async () => {
  const { server, receiveEvent } = await causeConflict();
  await press('Back');

  server.cases = [];
  await receiveEvent('change', { locationId: 'l1', resource: 'feedback', id: 'c1' });

  expect(await screen.findByText(/weren’t saved: the case is no longer/)).toBeOnTheScreen();
});

test('notes past the limit are kept, with the number of characters to remove', async () => {
  await openCase();

  await enterText('Notes', '🍰'.repeat(4_002));

  expect(screen.getByText('Notes can have up to 4,000 characters. Remove 2.')).toBeOnTheScreen();
  expect(getNotesText()).toBe('🍰'.repeat(4_002));
});

test('notes about a case that was deleted are reported as not saved', async () => {
  const { server } = await openCase();
  await enterText('Notes', 'Ask the kitchen');

  server.cases = [];

  expect(await screen.findByText(/weren’t saved: the case is no longer/)).toBeOnTheScreen();
});
