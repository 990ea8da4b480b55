import { useEffect, useRef } from 'react';

import { showToast } from '../components';
import { useCurrentLocation, useMember } from '../session';
import { navigationRef } from './navigationRef';

/** When the role at the current location is revoked, says so and closes that location's screens. */
export function useRevokedLocationNotice() {
  const member = useMember();
  const location = useCurrentLocation();
  const previousLocationRef = useRef(location);

  useEffect(() => {
    const previousLocation = previousLocationRef.current;
    previousLocationRef.current = location;
    if (!previousLocation || previousLocation.id in member.locationRoles) {
      return;
    }
    showToast(`You no longer have access to ${previousLocation.name}`, { tone: 'warning' });
    if (location) {
      navigationRef.reset({ routes: [{ name: 'Tabs' }] });
    }
  }, [member, location]);
}
