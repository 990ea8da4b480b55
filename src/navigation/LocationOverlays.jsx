import { PermissionPrompt } from './alerts/PermissionPrompt';
import { useOpenPendingLink } from './links/useOpenPendingLink';

/** Opens pending links and the permission prompt. Both need a ready navigator and a location. */
export function LocationOverlays() {
  useOpenPendingLink();
  return <PermissionPrompt />;
}
