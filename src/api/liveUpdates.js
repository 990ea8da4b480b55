import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useServices } from '../services/ServicesContext';
import { feedbackKeys } from './feedback';
import { googleConnectionKeys } from './googleConnection';
import { cardKeys } from './loyaltyCard';
import { holderKeys } from './loyaltyHolders';
import { memberKeys } from './member';
import { replyStyleKeys } from './replyStyle';
import { reputationKeys } from './reputation';
import { reviewKeys } from './reviews';
import { teamKeys } from './team';
import { weeklySummaryKeys } from './weeklySummaries';

/** For each `resource` of a `change` event, the query keys that it makes stale. */
const STALE_KEYS_BY_RESOURCE = {
  weekly_summary: ({ locationId }) => [weeklySummaryKeys.detail(locationId)],
  card: ({ locationId }) => [cardKeys.detail(locationId)],
  card_update: ({ locationId }) => [cardKeys.all(locationId)],
  holder: ({ locationId }) => [holderKeys.all(locationId), cardKeys.detail(locationId)],
  feedback: ({ locationId, id }) => [
    feedbackKeys.lists(locationId),
    feedbackKeys.detail(locationId, id),
    memberKeys.counts,
  ],
  membership: ({ locationId }) => [
    memberKeys.all,
    teamKeys.list(locationId),
    reputationKeys.all(locationId),
  ],
  google_connection: ({ locationId }) => [
    googleConnectionKeys.detail(locationId),
    reviewKeys.all(locationId),
    reputationKeys.all(locationId),
    memberKeys.counts,
  ],
  reply_style: ({ locationId }) => [replyStyleKeys.detail(locationId)],
  reputation: ({ locationId }) => [reputationKeys.all(locationId)],
  review: ({ locationId, id }) => [
    reviewKeys.lists(locationId),
    id ? reviewKeys.detail(locationId, id) : reviewKeys.all(locationId),
    memberKeys.counts,
  ],
};

/** Keeps the session's socket open in the foreground and refetches what its events make stale. */
export function useLiveUpdates(token) {
  const { createSocket } = useServices();
  const queryClient = useQueryClient();
  const socket = useMemo(() => createSocket(token), [createSocket, token]);

  useEffect(() => {
    function handleChange(event) {
      for (const queryKey of STALE_KEYS_BY_RESOURCE[event.resource]?.(event) ?? []) {
        queryClient.invalidateQueries({ queryKey });
      }
    }

    // Events sent before the connection are lost. A request in flight is left to finish.
    const handleConnect = () => queryClient.invalidateQueries({}, { cancelRefetch: false });

    function handleDisconnect(reason) {
      if (reason === 'io client disconnect') {
        return;
      }
      // The request tells a stopped server, an ended session and a revoked role apart.
      queryClient.invalidateQueries({ queryKey: memberKeys.profile });
      // The only reason after which Socket.IO does not reconnect by itself.
      if (reason === 'io server disconnect') {
        socket.connect();
      }
    }

    socket
      .on('change', handleChange)
      .on('connect', handleConnect)
      .on('disconnect', handleDisconnect);
    socket.connect();
    // A suspended app's connection ends unnoticed, and would stay silent until its ping timeout.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) =>
      isFocused ? socket.connect() : socket.disconnect(),
    );
    return () => {
      unsubscribeFromFocus();
      socket
        .off('change', handleChange)
        .off('connect', handleConnect)
        .off('disconnect', handleDisconnect);
      socket.disconnect();
    };
  }, [socket, queryClient]);

  return socket;
}
