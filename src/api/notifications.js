import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import { memberKeys } from './member';

/** @typedef {import('./schema').components['schemas']['Prefs']} Prefs */

/**
 * @param {import('axios').AxiosInstance} api
 * @param {import('expo-notifications').DevicePushToken} token
 */
export function registerPushToken(api, { type, data }) {
  return api.put('/me/push-token', { platform: type, token: data });
}

/**
 * Returns a mutation that sets one notification toggle to a boolean.
 *
 * @param {keyof Prefs} prefName
 */
export function useUpdatePref(prefName, options) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    /** @type {(isOn: boolean) => Promise<Prefs>} */
    mutationFn: (isOn) => api.patch('/me/prefs', { [prefName]: isOn }),
    // Sends quick successive changes in order.
    scope: { id: 'prefs' },
    async onSuccess(prefs) {
      // A response in flight can predate the change.
      await queryClient.cancelQueries({ queryKey: memberKeys.profile });
      queryClient.setQueryData(memberKeys.profile, (member) => ({ ...member, prefs }));
    },
    ...options,
  });
}
