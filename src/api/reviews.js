import {
  QueryObserver,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './ApiProvider';
import { fetchLocationItem } from './locationItems';
import { buildPagedQuery, updateCachedRow } from './paging';
import { REFETCH_INTERVAL_MS } from './queryClient';
import { buildLocationKey } from './queryKeys';
import { useMarkRead } from './readMarkers';

/** @typedef {import('./schema').components['schemas']['Review']} Review */
/** @typedef {import('./schema').components['schemas']['ReviewRow']} ReviewRow */
/** @typedef {import('./schema').components['schemas']['ReplyInput']} ReplyInput */

const POSTING_REFETCH_INTERVAL_MS = 2_000;
const PREFETCHED_REVIEW_COUNT = 5;

export const reviewKeys = {
  all: (locationId) => buildLocationKey(locationId, 'reviews'),
  lists: (locationId) => [...reviewKeys.all(locationId), 'list'],
  list: (locationId, params) => [...reviewKeys.lists(locationId), params],
  detail: (locationId, reviewId) => [...reviewKeys.all(locationId), 'detail', reviewId],
};

function getRefetchInterval(reviews) {
  const isAnyPosting = reviews.some((review) => review.state === 'posting');
  return isAnyPosting ? POSTING_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS;
}

function buildReviewQuery(api, locationId, reviewId) {
  return {
    queryKey: reviewKeys.detail(locationId, reviewId),
    queryFn: ({ signal }) =>
      fetchLocationItem(api, `/reviews/${encodeURIComponent(reviewId)}`, locationId, signal),
  };
}

/** `params` is the query string of the list endpoint, such as `{filter: 'needs_reply'}`. */
export function useReviews(locationId, params) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: reviewKeys.list(locationId, params),
    ...buildPagedQuery(api, `/locations/${locationId}/reviews`, params),
    refetchInterval: ({ state }) =>
      getRefetchInterval(state.data?.pages.flatMap((page) => page.items) ?? []),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Review>} */
export function useReview(locationId, reviewId) {
  const api = useApi();
  return useQuery({
    ...buildReviewQuery(api, locationId, reviewId),
    refetchInterval: ({ state }) => getRefetchInterval(state.data ? [state.data] : []),
  });
}

/**
 * Caches the newest unanswered reviews, so that they open at once and offline.
 *
 * @param {ReviewRow[] | undefined} rows
 */
export function usePrefetchReviews(locationId, rows) {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    const unansweredRows = rows?.filter((row) => row.state !== 'published') ?? [];
    for (const row of unansweredRows.slice(0, PREFETCHED_REVIEW_COUNT)) {
      queryClient.prefetchQuery({
        ...buildReviewQuery(api, locationId, row.id),
        staleTime: Infinity,
      });
    }
  }, [api, queryClient, locationId, rows]);
}

/**
 * Returns a function that resolves to a posting review once it has another state, or to undefined
 * if the server refuses it. It keeps waiting after the calling screen has closed.
 *
 * @returns {(review: Review) => Promise<Review | undefined>}
 */
export function useWaitForPostingResult() {
  const api = useApi();
  const queryClient = useQueryClient();
  return ({ id, locationId }) =>
    new Promise((resolve) => {
      const observer = new QueryObserver(queryClient, {
        ...buildReviewQuery(api, locationId, id),
        refetchInterval: POSTING_REFETCH_INTERVAL_MS,
      });
      observer.subscribe(({ data, error }) => {
        const isRefused = error && !error.isUnreachable;
        if (isRefused || data?.state !== 'posting') {
          observer.destroy();
          resolve(isRefused ? undefined : data);
        }
      });
    });
}

export function useMarkReviewRead(locationId, reviewId) {
  useMarkRead('/reviews', reviewKeys.lists(locationId), reviewId);
}

/** A mutation whose response is the changed review. After a failure the review is refetched. */
function useReviewMutation({ id, locationId }, mutationFn) {
  const queryClient = useQueryClient();
  const queryKey = reviewKeys.detail(locationId, id);
  return useMutation({
    mutationFn,
    onSuccess(review) {
      queryClient.setQueryData(queryKey, review);
      updateCachedRow(queryClient, reviewKeys.lists(locationId), id, { state: review.state });
      // The worker may already have moved the review on, and its event may have come first.
      queryClient.invalidateQueries({ queryKey: reviewKeys.all(locationId) });
    },
    onError: (error) => !error.isUnreachable && queryClient.invalidateQueries({ queryKey }),
  });
}

/** @param {Review} review */
export function useRequestSuggestion(review) {
  const api = useApi();
  return useReviewMutation(review, () => api.post(`/reviews/${review.id}/suggestions`));
}

/** @param {Review} review */
export function usePostReply(review) {
  const api = useApi();
  return useReviewMutation(review, (/** @type {ReplyInput} */ input) =>
    api.post(`/reviews/${review.id}/reply`, input),
  );
}
