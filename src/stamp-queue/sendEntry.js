import { cacheStampResult, fetchHolder, postStamps, postUndo } from '../api/loyaltyHolders';
import { CARD_NOT_FOUND } from '../utils/cardCodes';

const RETRIED_CLIENT_STATUSES = [401, 429];

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRIED_CLIENT_STATUSES.includes(status);
}

/** Resolves the entry's code and stores its baseline. Returns undefined if there is nothing to post. */
async function prepareEntry({ queue, api, signal }, { clientId, locationId, code }) {
  const holder = await fetchHolder(api, locationId, code, signal);
  if (!holder) {
    await queue.updateEntry(clientId, { refusal: CARD_NOT_FOUND });
    return undefined;
  }
  const { id: holderId, stamps, rewardsAvailable } = holder;
  return queue.updateEntry(clientId, { baseline: { holderId, stamps, rewardsAvailable } });
}

async function postEntry({ queue, api, queryClient, signal }, entry) {
  const { clientId, amount, at, baseline } = entry;
  // Also for an undone entry: the idempotent request is what yields the id of the event.
  const result = await postStamps(api, baseline.holderId, { amount, clientId, at }, signal);
  // The cache is updated first, so that every render has the stamp in the cache or in the queue.
  await cacheStampResult(queryClient, result);
  const undoneEntry = await queue.completeEntry(clientId);
  if (undoneEntry) {
    await cacheStampResult(queryClient, await postUndo(api, result.event.id, signal));
    await queue.removeEntry(clientId);
  }
}

/**
 * Sends `entry`, then removes it or stores its refusal. Rejects if it must be retried.
 *
 * @param {{queue: object, api: Function, queryClient: object, signal: AbortSignal}} context
 * @param {import('./storage').Entry} entry
 */
export async function sendEntry(context, entry) {
  const { queue, api, signal } = context;
  try {
    const preparedEntry = entry.baseline ? entry : await prepareEntry(context, entry);
    if (preparedEntry) {
      await postEntry(context, preparedEntry);
    }
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    // After a revoked role, the entry waits for another member of its location.
    const { locationRoles } = await api.get('/me', { signal });
    if (!(entry.locationId in locationRoles)) {
      throw error;
    }
    await queue.updateEntry(entry.clientId, { refusal: error.message });
  }
}
