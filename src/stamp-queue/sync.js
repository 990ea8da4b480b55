import { focusManager, onlineManager } from '@tanstack/react-query';

import { sendEntry } from './sendEntry';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

const getCardKey = ({ locationId, code }) => `${locationId}:${code}`;

/** Sends the entries of `locationIds` in order. Rejects if any of them must be retried. */
async function sendEntries(context, locationIds) {
  const failedCardKeys = new Set();
  const isSendable = (entry) =>
    !entry.refusal &&
    locationIds.includes(entry.locationId) &&
    !failedCardKeys.has(getCardKey(entry));

  // Read anew each time, because entries are added and undone while a request is in flight.
  const findNextEntry = async () => (await context.queue.readEntries()).find(isSendable);

  for (let entry = await findNextEntry(); entry; entry = await findNextEntry()) {
    try {
      await sendEntry(context, entry);
    } catch (error) {
      // A response about one card blocks only that card's entries.
      if (!error.status || error.status === 429 || error.isUnreachable) {
        throw error;
      }
      failedCardKeys.add(getCardKey(entry));
    }
  }
  if (failedCardKeys.size > 0) {
    throw new Error(`The entries of ${failedCardKeys.size} cards must be retried.`);
  }
}

/**
 * Sends the queue's entries for `locationIds`: now, after each new entry, on reconnect, on
 * foreground, and with exponential backoff after a failure. Returns the function that stops it.
 */
export function startStampSync({ queue, api, queryClient, locationIds }) {
  const controller = new AbortController();
  const context = { queue, api, queryClient, signal: controller.signal };
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer = null;
  let isRunning = false;

  async function runSync() {
    if (isRunning || controller.signal.aborted) {
      return;
    }
    clearTimeout(retryTimer);
    retryTimer = null;
    isRunning = true;
    try {
      // Offline, the stored entries are still loaded for display.
      await queue.readEntries();
      if (onlineManager.isOnline()) {
        await sendEntries(context, locationIds);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      retryTimer = controller.signal.aborted ? null : setTimeout(runSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      isRunning = false;
    }
  }

  const subscriptions = [
    queue.store.subscribe((state, previousState) => {
      if (state.entries.length > previousState.entries.length) {
        runSync();
      }
    }),
    focusManager.subscribe((isFocused) => isFocused && runSync()),
    // A failed request can itself cause a reconnect, so a reconnect does not shorten the backoff.
    onlineManager.subscribe((isOnline) => isOnline && retryTimer === null && runSync()),
  ];
  runSync();

  return function stopStampSync() {
    controller.abort();
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
