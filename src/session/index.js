export { useDraft, useDraftCount } from './drafts';
export { useCurrentLocation, useMember, useSelectLocation, useSocket } from './member';
export { useExpiredEmail, useSignIn, useSignOut } from './session';
export { SessionProvider } from './SessionProvider';
export { createPersistedStore } from './stores';
