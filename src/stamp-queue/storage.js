import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dinewick.stamp-queue';
const FORMAT_VERSION = 1;

/**
 * @typedef {object} Entry
 * @property {string} clientId
 * @property {string} locationId
 * @property {string} code
 * @property {number} amount
 * @property {string} at
 * @property {{holderId: string, stamps: number, rewardsAvailable: number}} [baseline] The holder
 *   before the first request for this entry. Once it is set, the server may have the stamp.
 * @property {boolean} [isUndone]
 * @property {string} [refusal] The server's reason for refusing the entry.
 *
 * @typedef {{entries: Entry[], hasUnreadableData: boolean}} QueueState
 */

/** @type {QueueState} */
export const EMPTY_STATE = { entries: [], hasUnreadableData: false };

function isValidEntry(entry) {
  return (
    ['clientId', 'locationId', 'code', 'at'].every((key) => typeof entry?.[key] === 'string') &&
    Number.isInteger(entry.amount)
  );
}

/** Returns the stored object, or undefined if `text` is not in the current format. */
function parseDocument(text) {
  try {
    const stored = JSON.parse(text);
    return stored.version === FORMAT_VERSION && Array.isArray(stored.entries) ? stored : undefined;
  } catch {
    return undefined;
  }
}

/** @param {QueueState} state */
export function writeState(state) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...state }));
}

/**
 * Reads the queue. A value that is not wholly valid is copied to a backup key, then replaced by
 * its valid entries. Rejects if the storage fails.
 *
 * @returns {Promise<QueueState>}
 */
export async function readState() {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  if (text === null) {
    return EMPTY_STATE;
  }
  const stored = parseDocument(text);
  if (stored?.entries.every(isValidEntry)) {
    return { entries: stored.entries, hasUnreadableData: Boolean(stored.hasUnreadableData) };
  }
  const state = { entries: stored?.entries.filter(isValidEntry) ?? [], hasUnreadableData: true };
  await AsyncStorage.setItem(`${STORAGE_KEY}.unreadable.${Date.now()}`, text);
  await writeState(state);
  return state;
}
