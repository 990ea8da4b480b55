import { PermissionPrompt } from './alerts/PermissionPrompt';
import { useOpenPendingLink } from './links/useOpenPendingLink';

/** What needs a ready navigator and a signed-in member with a location. */
export function LocationOverlays() {
  useOpenPendingLink();
  return <PermissionPrompt />;
}
