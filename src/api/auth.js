import { useMutation } from '@tanstack/react-query';

import { useApi } from './ApiProvider';

/** @typedef {import('./schema').components['schemas']['LoginInput']} LoginInput */
/** @typedef {import('./schema').components['schemas']['Login']} Login */

export function useLogin() {
  const api = useApi();
  return useMutation({
    /** @type {(input: LoginInput) => Promise<Login>} */
    mutationFn: (input) => api.post('/auth/login', input),
    // The variables hold the password.
    gcTime: 0,
  });
}

export function useLogout(options) {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post('/auth/logout'), ...options });
}

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({ mutationFn: (email) => api.post('/auth/password-reset', { email }) });
}
