import { useMemo } from 'react';

import { useCard } from '../../api/loyaltyCard';
import { useHolder, useHolderEvents } from '../../api/loyaltyHolders';
import { useCurrentLocation } from '../../session';
import { projectBalance, useUnsentEntries } from '../../stamp-queue';

/** Returns a queue entry in the shape of a StampEvent. */
function toHistoryItem({ clientId, amount, at, isUndone = false }) {
  return {
    id: clientId,
    type: 'stamp',
    clientId,
    amount,
    at,
    isUndone,
    canUndo: !isUndone,
    isQueued: true,
  };
}

/** Returns the unsent `entries` and the recorded events, newest first, each stamp once. */
function buildHistory(entries, eventPages = []) {
  const queuedClientIds = new Set(entries.map((entry) => entry.clientId));
  const events = eventPages.flatMap((page) => page.items);
  return [
    ...entries.map(toHistoryItem).reverse(),
    ...events.filter((event) => !queuedClientIds.has(event.clientId)),
  ];
}

/**
 * Combines the server's view of the card `code` with this phone's unsent stamps. `holder` is null
 * for an unknown code; `holder`, `card` and `balance` are undefined until they have loaded.
 */
export function useHolderState(code) {
  const locationId = useCurrentLocation().id;
  const { data: card } = useCard(locationId);
  const holderQuery = useHolder(locationId, code);
  const holder = holderQuery.data;
  const eventsQuery = useHolderEvents(locationId, holder?.id);
  const entries = useUnsentEntries(locationId, code);
  const eventPages = eventsQuery.data?.pages;
  const history = useMemo(() => buildHistory(entries, eventPages), [entries, eventPages]);

  return {
    holder,
    holderQuery,
    eventsQuery,
    card,
    entries,
    history,
    balance: holder && card ? projectBalance(holder, entries, card.stampsRequired) : undefined,
    lastStampedAt: entries.findLast((entry) => !entry.isUndone)?.at ?? holder?.lastStampedAt,
    refresh: () => Promise.all([holderQuery.refetch(), holder && eventsQuery.refetch()]),
  };
}
