import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { buildLocationKey } from './queryKeys';
import { reviewKeys } from './reviews';

/** @typedef {import('./schema').components['schemas']['ReplyStyle']} ReplyStyle */
/** @typedef {import('./schema').components['schemas']['ReplyStyleInput']} ReplyStyleInput */
/** @typedef {import('./schema').components['schemas']['ReplyExample']} ReplyExample */

const EXAMPLE_CACHE_TIME_MS = 60_000;

export const replyStyleKeys = {
  detail: (locationId) => buildLocationKey(locationId, 'reply-style'),
  example: (locationId, style) => buildLocationKey(locationId, 'reply-example', style),
};

/** @returns {import('@tanstack/react-query').UseQueryResult<ReplyStyle>} */
export function useReplyStyle(locationId) {
  const api = useApi();
  return useQuery({
    queryKey: replyStyleKeys.detail(locationId),
    queryFn: ({ signal }) => api.get(`/locations/${locationId}/reply-style`, { signal }),
  });
}

/**
 * The previous example stays on screen until the one for `style` has arrived.
 *
 * @param {ReplyStyleInput} style
 * @returns {import('@tanstack/react-query').UseQueryResult<ReplyExample>}
 */
export function useReplyExample(locationId, style) {
  const api = useApi();
  return useQuery({
    queryKey: replyStyleKeys.example(locationId, style),
    queryFn: ({ signal }) =>
      api.post(`/locations/${locationId}/reply-style/preview`, style, { signal }),
    placeholderData: keepPreviousData,
    gcTime: EXAMPLE_CACHE_TIME_MS,
    refetchInterval: false,
  });
}

export function useSaveReplyStyle(locationId) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {ReplyStyleInput} */ style) =>
      api.put(`/locations/${locationId}/reply-style`, style),
    onSuccess(style) {
      queryClient.setQueryData(replyStyleKeys.detail(locationId), style);
      queryClient.invalidateQueries({ queryKey: reviewKeys.all(locationId) });
    },
  });
}
