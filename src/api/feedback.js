import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './ApiProvider';
import { fetchLocationItem } from './locationItems';
import { memberKeys } from './member';
import { buildPagedQuery, updateCachedRow } from './paging';
import { buildLocationKey } from './queryKeys';
import { useMarkRead } from './readMarkers';

/** @typedef {import('./schema').components['schemas']['FeedbackCase']} FeedbackCase */
/** @typedef {import('./schema').components['schemas']['FeedbackRow']} FeedbackRow */
/** @typedef {import('./schema').components['schemas']['FeedbackChange']} FeedbackChange */

const PREFETCHED_CASE_COUNT = 10;

export const feedbackKeys = {
  lists: (locationId) => buildLocationKey(locationId, 'feedback', 'list'),
  list: (locationId, filter) => [...feedbackKeys.lists(locationId), filter],
  detail: (locationId, caseId) => buildLocationKey(locationId, 'feedback', 'detail', caseId),
  link: (locationId) => buildLocationKey(locationId, 'feedback', 'link'),
};

const getCasePath = (caseId) => `/feedback/${encodeURIComponent(caseId)}`;

export const getPhotoPath = (caseId) => `${getCasePath(caseId)}/photo`;

function buildCaseQuery(api, locationId, caseId) {
  return {
    queryKey: feedbackKeys.detail(locationId, caseId),
    queryFn: ({ signal }) => fetchLocationItem(api, getCasePath(caseId), locationId, signal),
  };
}

function invalidateLists(queryClient, locationId) {
  queryClient.invalidateQueries({ queryKey: feedbackKeys.lists(locationId) });
  queryClient.invalidateQueries({ queryKey: memberKeys.counts });
}

/** @param {'open' | 'closed'} filter */
export function useCases(locationId, filter) {
  return useInfiniteQuery({
    queryKey: feedbackKeys.list(locationId, filter),
    ...buildPagedQuery(useApi(), `/locations/${locationId}/feedback`, { filter }),
  });
}

/**
 * With `isEnabled` false, it follows the cache and sends no request.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<FeedbackCase>}
 */
export function useCase(locationId, caseId, { isEnabled = true } = {}) {
  return useQuery({ ...buildCaseQuery(useApi(), locationId, caseId), enabled: isEnabled });
}

/**
 * Caches the newest cases of a list, so that their guests can be called offline.
 *
 * @param {FeedbackRow[] | undefined} rows
 */
export function usePrefetchCases(locationId, rows) {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id } of rows?.slice(0, PREFETCHED_CASE_COUNT) ?? []) {
      queryClient.prefetchQuery({ ...buildCaseQuery(api, locationId, id), staleTime: Infinity });
    }
  }, [api, queryClient, locationId, rows]);
}

/** The address of the location's guest page, as `{url}`. */
export function useFeedbackLink(locationId) {
  const api = useApi();
  return useQuery({
    queryKey: feedbackKeys.link(locationId),
    queryFn: ({ signal }) => api.get(`/locations/${locationId}/feedback-link`, { signal }),
  });
}

export function useMarkCaseRead(locationId, caseId) {
  useMarkRead('/feedback', feedbackKeys.lists(locationId), caseId);
}

/** Sends a FeedbackChange. After a failure the case is refetched. */
export function useChangeCase(locationId, caseId) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = feedbackKeys.detail(locationId, caseId);
  return useMutation({
    mutationFn: (/** @type {FeedbackChange} */ change) => api.patch(getCasePath(caseId), change),
    // One request per case at a time, and no older response afterwards: either could put back
    // the notes from before this change.
    scope: { id: `feedback:${caseId}` },
    async onSuccess(feedbackCase, change) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, feedbackCase);
      if (change.status) {
        const { status } = feedbackCase;
        updateCachedRow(queryClient, feedbackKeys.lists(locationId), caseId, { status });
        invalidateLists(queryClient, locationId);
      }
    },
    onError: (error) => !error.isUnreachable && queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteCase(locationId, caseId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(getCasePath(caseId)),
    onSuccess() {
      queryClient.removeQueries({ queryKey: feedbackKeys.detail(locationId, caseId) });
      invalidateLists(queryClient, locationId);
    },
  });
}
