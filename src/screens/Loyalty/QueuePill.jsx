import { StatusPill } from '../../components';
import { useCurrentLocation } from '../../session';
import { countStamps, useRefusedEntries, useUnsentEntries } from '../../stamp-queue';

/** The state of the current location's queued stamps, for a header. Absent when there are none. */
export function QueuePill() {
  const locationId = useCurrentLocation().id;
  const unsentStampCount = countStamps(useUnsentEntries(locationId));
  const refusedEntryCount = useRefusedEntries(locationId).length;

  if (unsentStampCount > 0) {
    return <StatusPill tone="info" icon="cloud-upload" label={`${unsentStampCount} to send`} />;
  }
  if (refusedEntryCount > 0) {
    return <StatusPill tone="error" icon="alert-circle" label={`${refusedEntryCount} refused`} />;
  }
  return null;
}
