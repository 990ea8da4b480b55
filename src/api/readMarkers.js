import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from './ApiProvider';
import { memberKeys } from './member';
import { updateCachedRow } from './paging';

/** Marks the item `id` of `collectionPath` read, and its rows under `listsKey`. Waits for an `id`. */
export function useMarkRead(collectionPath, listsKey, id) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (itemId) => api.post(`${collectionPath}/${itemId}/read`),
    // Safe to repeat and to delay, so it waits for a connection.
    networkMode: 'online',
    onSuccess(_, itemId) {
      updateCachedRow(queryClient, listsKey, itemId, { isUnread: false });
      queryClient.invalidateQueries({ queryKey: memberKeys.counts });
    },
  });

  useEffect(() => {
    if (id) {
      mutate(id);
    }
  }, [id, mutate]);
}
