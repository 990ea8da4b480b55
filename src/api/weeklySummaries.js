import { useQuery } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { fetchLocationItem } from './locationItems';
import { buildLocationKey } from './queryKeys';

/** @typedef {import('./schema').components['schemas']['WeeklySummary']} WeeklySummary */

export const weeklySummaryKeys = {
  detail: (locationId, summaryId = 'latest') =>
    buildLocationKey(locationId, 'weekly-summary', summaryId),
};

/**
 * Without `summaryId`, the location's latest summary, which is null before its first Monday.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<WeeklySummary | null>}
 */
export function useWeeklySummary(locationId, summaryId) {
  const api = useApi();
  return useQuery({
    queryKey: weeklySummaryKeys.detail(locationId, summaryId),
    queryFn: async ({ signal }) =>
      summaryId
        ? fetchLocationItem(api, `/weekly-summaries/${summaryId}`, locationId, signal)
        : (await api.get(`/locations/${locationId}/weekly-summary`, { signal })).summary,
  });
}
