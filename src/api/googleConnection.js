import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useApi } from './ApiProvider';
import { REFETCH_INTERVAL_MS } from './queryClient';
import { buildLocationKey } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['GoogleConnection']} GoogleConnection */

const IMPORTING_REFETCH_INTERVAL_MS = 5_000;

export const googleConnectionKeys = {
  detail: (locationId) => buildLocationKey(locationId, 'google-connection'),
};

/** @returns {import('@tanstack/react-query').UseQueryResult<GoogleConnection>} */
export function useGoogleConnection(locationId) {
  const api = useApi();
  return useQuery({
    queryKey: googleConnectionKeys.detail(locationId),
    queryFn: ({ signal }) => api.get(`/locations/${locationId}/google-connection`, { signal }),
    refetchInterval: ({ state }) =>
      state.data?.status === 'importing' ? IMPORTING_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS,
  });
}

/** Requests an OAuth link for the location and opens it in the browser. */
export function useConnectGoogle(locationId) {
  const api = useApi();
  const { externalLinks } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await api.post(`/locations/${locationId}/google-connection/link`);
      await externalLinks.openUrl(url).catch((cause) => {
        throw new Error('No browser could be opened on this phone.', { cause });
      });
    },
  });
}
