import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { cardKeys } from './loyaltyCard';
import { buildPagedQuery } from './paging';
import { buildLocationKey } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Holder']} Holder */
/** @typedef {import('./schema').components['schemas']['StampEvent']} StampEvent */
/** @typedef {import('./schema').components['schemas']['StampInput']} StampInput */
/** @typedef {import('./schema').components['schemas']['StampResult']} StampResult */

const SEARCH_GC_TIME_MS = 60_000;
const EMPTY_LIST = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export const holderKeys = {
  all: (locationId) => buildLocationKey(locationId, 'holders'),
  searches: (locationId) => [...holderKeys.all(locationId), 'search'],
  search: (locationId, name) => [...holderKeys.searches(locationId), name],
  // By code, which is all that a scan or a queued stamp knows.
  detail: (locationId, code) => [...holderKeys.all(locationId), 'detail', code],
  events: (locationId, holderId) => [...holderKeys.all(locationId), 'events', holderId],
};

/** @returns {Promise<Holder | null>} Null if the location has no card with `code`. */
export async function fetchHolder(api, locationId, code, signal) {
  const { items } = await api.get(`/locations/${locationId}/holders`, { params: { code }, signal });
  return items[0] ?? null;
}

/** @type {(api, holderId: string, input: StampInput, signal?: AbortSignal) => Promise<StampResult>} */
export function postStamps(api, holderId, input, signal) {
  return api.post(`/holders/${holderId}/stamps`, input, { signal });
}

/** @returns {Promise<StampResult>} With the reversing event. A repeat returns it again. */
export function postUndo(api, eventId, signal) {
  return api.post(`/stamp-events/${eventId}/undo`, undefined, { signal });
}

/** Returns the cached history with `newEvent` in it, and the event that it reverses marked. */
function insertEvent({ pages, pageParams }, newEvent) {
  const isListed = pages.some((page) => page.items.some(({ id }) => id === newEvent.id));
  const markUndone = (event) =>
    event.id === newEvent.undoneEventId ? { ...event, isUndone: true, canUndo: false } : event;
  return {
    pageParams,
    pages: pages.map((page, index) => ({
      ...page,
      items: [...(index === 0 && !isListed ? [newEvent] : []), ...page.items.map(markUndone)],
    })),
  };
}

/**
 * Writes the response to a stamp, redemption or undo into the cache.
 *
 * @param {StampResult} result
 */
export async function cacheStampResult(queryClient, { holder, event }) {
  const { locationId } = holder;
  const detailKey = holderKeys.detail(locationId, holder.code);
  const eventsKey = holderKeys.events(locationId, holder.id);
  // A fetch that began earlier would overwrite the result with older data.
  await Promise.all(
    [detailKey, eventsKey].map((queryKey) => queryClient.cancelQueries({ queryKey })),
  );
  queryClient.setQueryData(detailKey, holder);
  queryClient.setQueryData(eventsKey, (list = EMPTY_LIST) => insertEvent(list, event));
  for (const queryKey of [
    eventsKey,
    holderKeys.searches(locationId),
    cardKeys.detail(locationId),
  ]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

/** @returns {StampEvent | undefined} */
export function findCachedEvent(queryClient, locationId, code, clientId) {
  const holder = queryClient.getQueryData(holderKeys.detail(locationId, code));
  const { pages } =
    queryClient.getQueryData(holderKeys.events(locationId, holder?.id)) ?? EMPTY_LIST;
  return pages.flatMap((page) => page.items).find((event) => event.clientId === clientId);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Holder | null>} */
export function useHolder(locationId, code) {
  const api = useApi();
  return useQuery({
    queryKey: holderKeys.detail(locationId, code),
    queryFn: ({ signal }) => fetchHolder(api, locationId, code, signal),
  });
}

/** Lists the holders that match `name`, or the newest ones while it is empty. */
export function useHolderSearch(locationId, name) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: holderKeys.search(locationId, name),
    ...buildPagedQuery(api, `/locations/${locationId}/holders`, { name: name || undefined }),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

/** Returns `primeHolder(holder)`, which lets a search result open without a request. */
export function usePrimeHolder() {
  const queryClient = useQueryClient();
  return (holder) =>
    queryClient.setQueryData(holderKeys.detail(holder.locationId, holder.code), (cachedHolder) =>
      cachedHolder ? undefined : holder,
    );
}

/** Waits while `holderId` is undefined. */
export function useHolderEvents(locationId, holderId) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: holderKeys.events(locationId, holderId),
    ...buildPagedQuery(api, `/holders/${holderId}/events`),
    enabled: holderId !== undefined,
  });
}

/** After a refusal the holders are refetched, since another device may have changed the card. */
function useLedgerMutation(locationId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (result) => cacheStampResult(queryClient, result),
    onError() {
      queryClient.invalidateQueries({ queryKey: holderKeys.all(locationId) });
    },
  });
}

/** @param {Holder} holder */
export function useRedeemReward(holder) {
  const api = useApi();
  return useLedgerMutation(holder.locationId, (clientId) =>
    api.post(`/holders/${holder.id}/redeem`, { clientId }),
  );
}

export function useUndoEvent(locationId) {
  const api = useApi();
  return useLedgerMutation(locationId, (eventId) => postUndo(api, eventId));
}

/** @param {Holder} holder */
export function useReplaceCardLink(holder) {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post(`/holders/${holder.id}/link`) });
}

/** @param {Holder} holder */
export function useDeleteHolder({ id, locationId, code }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/holders/${id}`),
    onSuccess() {
      queryClient.setQueryData(holderKeys.detail(locationId, code), null);
      queryClient.resetQueries({ queryKey: holderKeys.searches(locationId) });
      queryClient.invalidateQueries({ queryKey: cardKeys.detail(locationId) });
    },
  });
}
