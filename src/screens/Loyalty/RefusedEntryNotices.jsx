import PropTypes from 'prop-types';

import { Notice, showErrorToast } from '../../components';
import { useCurrentLocation } from '../../session';
import { useRefusedEntries, useStampQueue } from '../../stamp-queue';
import { formatCode } from '../../utils/cardCodes';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/** The refused stamps of the current location, or of its card `code`, until each is dismissed. */
export function RefusedEntryNotices({ code }) {
  const queue = useStampQueue();
  const location = useCurrentLocation();
  return useRefusedEntries(location.id, code).map((entry) => (
    <Notice
      key={entry.clientId}
      tone="error"
      title={`${formatCount(entry.amount, 'stamp')} not ${entry.isUndone ? 'undone' : 'added'}`}
      message={`${entry.refusal}\n${formatCode(entry.code)} · ${formatDateTime(entry.at, location.timezone)}`}
      action={{
        label: 'Dismiss',
        variant: 'text',
        onPress: () => queue.removeEntry(entry.clientId).catch(showErrorToast),
      }}
    />
  ));
}

RefusedEntryNotices.propTypes = { code: PropTypes.string };
