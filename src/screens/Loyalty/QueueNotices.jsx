import { Notice, showErrorToast } from '../../components';
import { useCurrentLocation } from '../../session';
import {
  countStamps,
  useHasUnreadableData,
  useStampQueue,
  useUnsentEntries,
} from '../../stamp-queue';
import { formatCount } from '../../utils/text';
import { RefusedEntryNotices } from './RefusedEntryNotices';

export function QueueNotices() {
  const queue = useStampQueue();
  const unsentStampCount = countStamps(useUnsentEntries(useCurrentLocation().id));
  const hasUnreadableData = useHasUnreadableData();

  return (
    <>
      {hasUnreadableData && (
        <Notice
          tone="error"
          title="Some unsent stamps couldn’t be read"
          message="Stamps given on this phone while it was offline may be missing from guests’ cards."
          action={{
            label: 'Dismiss',
            variant: 'text',
            onPress: () => queue.dismissUnreadableData().catch(showErrorToast),
          }}
        />
      )}
      <RefusedEntryNotices />
      {unsentStampCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          title={`${formatCount(unsentStampCount, 'stamp')} waiting to send`}
          message="Saved on this phone and sent automatically. You can keep stamping."
        />
      )}
    </>
  );
}
