import { QueryCache, QueryClient } from '@tanstack/react-query';

import { CACHE_MAX_AGE_MS } from './persistence';
import { memberKeys } from './member';
import { getKeyLocationId } from './queryKeys';

export const REFETCH_INTERVAL_MS = 60_000;

const isRefusal = (error) => error.status >= 400 && error.status < 500;

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // A refused request for a location's data can mean that the role was revoked.
        if (isRefusal(error) && getKeyLocationId(query.queryKey)) {
          queryClient.invalidateQueries({ queryKey: memberKeys.profile });
        }
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_MAX_AGE_MS,
        // Socket events can be lost unnoticed.
        refetchInterval: REFETCH_INTERVAL_MS,
        retry: (failureCount, error) => !isRefusal(error) && failureCount < 1,
      },
      // A mutation fails at once when offline; a paused one would run later without a tap.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
