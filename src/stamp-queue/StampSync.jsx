import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../api/ApiProvider';
import { useMember } from '../session';
import { useStampQueue } from './StampQueueProvider';
import { startStampSync } from './sync';

/** Sends the queued stamps of the signed-in member's locations. Renders nothing. */
export function StampSync() {
  const queue = useStampQueue();
  const api = useApi();
  const queryClient = useQueryClient();
  const locationRoles = useMember()?.locationRoles;

  useEffect(() => {
    if (!locationRoles) {
      return undefined;
    }
    return startStampSync({ queue, api, queryClient, locationIds: Object.keys(locationRoles) });
  }, [queue, api, queryClient, locationRoles]);

  return null;
}
