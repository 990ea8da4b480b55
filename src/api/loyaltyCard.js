import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { buildPagedQuery } from './paging';
import { buildLocationKey } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Card']} Card */
/** @typedef {import('./schema').components['schemas']['CardInput']} CardInput */
/** @typedef {import('./schema').components['schemas']['CardUpdate']} CardUpdate */
/** @typedef {import('./schema').components['schemas']['CardUpdateInput']} CardUpdateInput */

export const cardKeys = {
  all: (locationId) => buildLocationKey(locationId, 'card'),
  detail: (locationId) => [...cardKeys.all(locationId), 'detail'],
  updates: (locationId) => [...cardKeys.all(locationId), 'updates'],
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Card | null>} Null without a card. */
export function useCard(locationId) {
  const api = useApi();
  return useQuery({
    queryKey: cardKeys.detail(locationId),
    queryFn: async ({ signal }) =>
      (await api.get(`/locations/${locationId}/card`, { signal })).card,
  });
}

export function useSaveCard(locationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {CardInput} */ input) => api.put(`/locations/${locationId}/card`, input),
    onSuccess: ({ card }) => queryClient.setQueryData(cardKeys.detail(locationId), card),
  });
}

export function useCardUpdates(locationId) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: cardKeys.updates(locationId),
    ...buildPagedQuery(api, `/locations/${locationId}/updates`),
  });
}

export function useSendCardUpdate(locationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {CardUpdateInput} */ input) =>
      api.post(`/locations/${locationId}/updates`, input),
    // Also after a failure: the response may have been lost, or another owner may have sent one.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: cardKeys.all(locationId) });
    },
  });
}
