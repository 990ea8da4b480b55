export { useDraft, useDraftCount, useDraftKeys, useDraftValue } from './drafts';
export { useCurrentLocation, useMember, useSelectLocation, useSocket } from './member';
export { usePushGateway, usePushPermission, usePushPromptState, usePushRegistration } from './push';
export { useExpiredEmail, useSessionToken, useSignIn, useSignOut } from './session';
export { SessionProvider } from './SessionProvider';
