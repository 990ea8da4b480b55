import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { REFETCH_INTERVAL_MS } from '../api/queryClient';
import { useMember } from './member';
import { useStores } from './stores';

const PERMISSION_KEY = ['push', 'permission'];
const REGISTRATION_KEY = ['push', 'registration'];

export const PushGatewayContext = createContext(null);

/** @returns {import('../services/PushGateway').PushGateway} */
export function usePushGateway() {
  return useContext(PushGatewayContext);
}

/** Returns `{permission, requestPermission}`. `permission` is read again on every foreground. */
export function usePushPermission() {
  const pushGateway = usePushGateway();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    refetchInterval: false,
    meta: { isTransient: true },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(PERMISSION_KEY, newPermission),
  });
  return { permission, requestPermission };
}

/** Whether this device has shown the explanation that precedes the system's permission dialog. */
export function usePushPromptState() {
  const { sessionStore } = useStores();
  return {
    isAnswered: useStore(sessionStore, (state) => state.isPushPromptAnswered),
    markAnswered: () => sessionStore.setState({ isPushPromptAnswered: true }),
  };
}

/**
 * Keeps the device's token registered while a member is signed in, and unregistered otherwise.
 * It is a query, so that it runs again on foreground, on reconnection and after a failure.
 */
export function usePushRegistration() {
  const pushGateway = usePushGateway();
  const { sessionStore } = useStores();
  const isSignedIn = Boolean(useMember());

  async function register() {
    const pushToken = await pushGateway.getToken();
    sessionStore.setState({ pushToken });
    if (pushToken) {
      await pushGateway.register(pushToken);
    }
    return null;
  }

  async function unregister() {
    const { pushToken } = sessionStore.getState();
    if (pushToken) {
      await pushGateway.unregister(pushToken);
      sessionStore.setState({ pushToken: null });
    }
    return null;
  }

  const { refetch } = useQuery({
    queryKey: REGISTRATION_KEY,
    queryFn: isSignedIn ? register : unregister,
    // Without data, `refetch` would wait for a running attempt instead of replacing it.
    initialData: null,
    networkMode: 'offlineFirst',
    refetchInterval: ({ state }) => state.status === 'error' && REFETCH_INTERVAL_MS,
    meta: { isTransient: true },
  });

  useEffect(
    () =>
      pushGateway.onTokenChange((token) => {
        // `getToken` reports its result here too. Only a rotation differs from the stored token.
        const { pushToken } = sessionStore.getState();
        if (pushToken && pushToken.data !== token.data) {
          refetch();
        }
      }),
    [pushGateway, sessionStore, refetch],
  );
}
