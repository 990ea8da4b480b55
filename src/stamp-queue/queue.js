import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { formatNumber } from '../utils/text';
import { EMPTY_STATE, readState, writeState } from './storage';

// Keeps the stored value well below the 2 MB that Android can read.
export const MAX_ENTRY_COUNT = 2_000;

const STORAGE_MESSAGE =
  'That wasn’t saved, because this phone’s storage is full or unavailable. Free up some space and try again.';
const FULL_MESSAGE = `This phone already holds ${formatNumber(MAX_ENTRY_COUNT)} unsent entries. You can add more stamps once you’re back online.`;

function throwStorageError(cause) {
  throw new Error(STORAGE_MESSAGE, { cause });
}

/**
 * Returns the phone's one stamp queue. Its changes run one at a time, and reach `store` only after
 * they are stored. A change that fails rejects with an error whose message is for users.
 */
export function createStampQueue() {
  const store = createStore(() => EMPTY_STATE);
  let isLoaded = false;
  let lastOperation = Promise.resolve();

  /** Runs `operation` after all earlier ones, and never before a successful read of the storage. */
  function runExclusively(operation) {
    const result = lastOperation.then(async () => {
      if (!isLoaded) {
        store.setState(await readState().catch(throwStorageError));
        isLoaded = true;
      }
      return operation(store.getState());
    });
    // The caller receives the rejection through `result`.
    lastOperation = result.catch(() => {});
    return result;
  }

  function updateState(getChanges) {
    return runExclusively(async (state) => {
      const nextState = { ...state, ...getChanges(state) };
      await writeState(nextState).catch(throwStorageError);
      store.setState(nextState);
      return nextState;
    });
  }

  /** Replaces an entry with the array that `replace(entry)` returns. Resolves to the new entry. */
  async function replaceEntry(clientId, replace) {
    const state = await updateState(({ entries }) => ({
      entries: entries.flatMap((entry) => (entry.clientId === clientId ? replace(entry) : [entry])),
    }));
    return state.entries.find((entry) => entry.clientId === clientId);
  }

  return {
    store,

    /** @returns {Promise<import('./storage').Entry[]>} */
    readEntries: () => runExclusively(({ entries }) => entries),

    async addEntry({ locationId, code, amount }) {
      const at = new Date().toISOString();
      const entry = { clientId: randomUUID(), locationId, code, amount, at };
      await updateState(({ entries }) => {
        if (entries.length >= MAX_ENTRY_COUNT) {
          throw new Error(FULL_MESSAGE);
        }
        return { entries: [...entries, entry] };
      });
      return entry;
    },

    /** Resolves to the changed entry, or to undefined if it has left the queue. */
    updateEntry: (clientId, changes) =>
      replaceEntry(clientId, (entry) => [{ ...entry, ...changes }]),

    removeEntry: (clientId) => replaceEntry(clientId, () => []),

    /** Removes a stamp that the server recorded, unless it was undone meanwhile and is returned. */
    completeEntry: (clientId) => replaceEntry(clientId, (entry) => (entry.isUndone ? [entry] : [])),

    /**
     * Removes an entry that was never sent, and marks any other for reversal on the server.
     * Resolves to false if the entry has already left the queue.
     */
    async undoEntry(clientId) {
      let isQueued = false;
      await replaceEntry(clientId, (entry) => {
        isQueued = true;
        return entry.baseline ? [{ ...entry, isUndone: true }] : [];
      });
      return isQueued;
    },

    dismissUnreadableData: () => updateState(() => ({ hasUnreadableData: false })),
  };
}
