import PropTypes from 'prop-types';

import { formatRelativeTime } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { Text } from '../Text/Text';

const REFRESH_INTERVAL_MS = 60_000;

/** A label such as "12 min" that stays current without re-rendering its row. */
export function RelativeTime({ timestamp, timezone }) {
  useCurrentTime(REFRESH_INTERVAL_MS);
  return <Text variant="caption">{formatRelativeTime(timestamp, timezone)}</Text>;
}

RelativeTime.propTypes = {
  timestamp: PropTypes.string.isRequired,
  timezone: PropTypes.string.isRequired,
};
