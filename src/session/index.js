export { useDraft, useDraftCount } from './drafts';
export { useCurrentLocation, useMember, useSelectLocation, useSocket } from './member';
export { usePushGateway, usePushPermission, usePushPromptState, usePushRegistration } from './push';
export { useExpiredEmail, useSignIn, useSignOut } from './session';
export { SessionProvider } from './SessionProvider';
export { createPersistedStore } from './stores';
