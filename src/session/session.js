import { useStore } from 'zustand';

import { useLogin, useLogout } from '../api/auth';
import { removePersistedCaches } from '../api/persistence';
import { removeMemberDrafts } from './drafts';
import { useMember } from './member';
import { useStores } from './stores';

/** Ends the session after a 401. Drafts stay, for the member's next sign-in. */
export function expireSession(sessionStore) {
  const { member } = sessionStore.getState().session;
  sessionStore.setState({ session: null, expiredEmail: member.email });
  removePersistedCaches();
}

/** Returns the email address of the member whose session expired, or null. */
export function useExpiredEmail() {
  return useStore(useStores().sessionStore, (state) => state.expiredEmail);
}

/** For requests that do not go through the API client, such as an image's. */
export function useSessionToken() {
  return useStore(useStores().sessionStore, (state) => state.session?.token);
}

/** Returns `signIn({email, password})`, which rejects with an ApiError. */
export function useSignIn() {
  const { sessionStore } = useStores();
  const login = useLogin();
  return async (credentials) => {
    const session = await login.mutateAsync(credentials);
    sessionStore.setState({ session, expiredEmail: null });
  };
}

/** Returns a mutation that revokes the token and, even if that fails, clears the member's data. */
export function useSignOut() {
  const { sessionStore, draftStore } = useStores();
  const member = useMember();
  return useLogout({
    onSettled() {
      sessionStore.setState({ session: null, expiredEmail: null });
      removeMemberDrafts(draftStore, member.id);
      return removePersistedCaches();
    },
  });
}
