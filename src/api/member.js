import { useQuery } from '@tanstack/react-query';

import { useApi } from './ApiProvider';

/** @typedef {import('./schema').components['schemas']['Member']} Member */
/** @typedef {import('./schema').components['schemas']['LocationCountsList']} LocationCountsList */

/** Older than any persisted copy, which therefore replaces the initial member. */
const INITIAL_MEMBER_UPDATED_AT = 1;

export const memberKeys = {
  all: ['member'],
  profile: ['member', 'profile'],
  counts: ['member', 'counts'],
};

/** @returns {import('@tanstack/react-query').DefinedUseQueryResult<Member>} */
export function useMemberQuery(initialMember) {
  const api = useApi();
  return useQuery({
    queryKey: memberKeys.profile,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    initialData: initialMember,
    initialDataUpdatedAt: INITIAL_MEMBER_UPDATED_AT,
  });
}

/** Returns when the member was last fetched, or undefined for the copy stored at sign-in. */
export function useMemberUpdatedAt(initialMember) {
  const { dataUpdatedAt } = useMemberQuery(initialMember);
  return dataUpdatedAt === INITIAL_MEMBER_UPDATED_AT ? undefined : dataUpdatedAt;
}

/** @returns {LocationCountsList['items'][number] | undefined} */
export function useLocationCounts(locationId) {
  const api = useApi();
  const { data } = useQuery({
    queryKey: memberKeys.counts,
    queryFn: ({ signal }) => api.get('/me/counts', { signal }),
    select: ({ items }) => items.find((counts) => counts.locationId === locationId),
  });
  return data;
}
