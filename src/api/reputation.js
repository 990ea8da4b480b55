import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { buildLocationKey } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['Stats']} Stats */
/** @typedef {import('./schema').components['schemas']['MonthlyStat']} MonthlyStat */
/** @typedef {import('./schema').components['schemas']['TopicStatList']} TopicStatList */
/** @typedef {import('./schema').components['schemas']['PeerList']} PeerList */
/** @typedef {import('./schema').components['schemas']['PeerInput']} PeerInput */

export const reputationKeys = {
  all: (locationId) => buildLocationKey(locationId, 'reputation'),
  resource: (locationId, name) => [...reputationKeys.all(locationId), name],
};

function useReputationQuery(locationId, name) {
  const api = useApi();
  return useQuery({
    queryKey: reputationKeys.resource(locationId, name),
    queryFn: ({ signal }) => api.get(`/locations/${locationId}/${name}`, { signal }),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Stats>} */
export function useStats(locationId) {
  return useReputationQuery(locationId, 'stats');
}

/** @returns {import('@tanstack/react-query').UseQueryResult<TopicStatList>} */
export function useTopics(locationId) {
  return useReputationQuery(locationId, 'topics');
}

/** @returns {import('@tanstack/react-query').UseQueryResult<PeerList>} */
export function usePeers(locationId) {
  return useReputationQuery(locationId, 'peers');
}

/** Stays pending until the list and the stats are refetched, so that both show the change. */
function usePeerMutation(locationId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: reputationKeys.all(locationId) }),
  });
}

/** Adds a similar business, or changes the one with `peerId`. */
export function useSavePeer(locationId, peerId) {
  const api = useApi();
  return usePeerMutation(locationId, (/** @type {PeerInput} */ input) =>
    peerId ? api.put(`/peers/${peerId}`, input) : api.post(`/locations/${locationId}/peers`, input),
  );
}

export function useRemovePeer(locationId) {
  const api = useApi();
  return usePeerMutation(locationId, (peerId) => api.delete(`/peers/${peerId}`));
}
