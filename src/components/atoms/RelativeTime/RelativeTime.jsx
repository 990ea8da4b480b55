import PropTypes from 'prop-types';
import { useEffect, useReducer } from 'react';

import { formatRelativeTime } from '../../../utils/dates';
import { Text } from '../Text/Text';

const REFRESH_INTERVAL_MS = 60_000;

/** A label such as "12 min" that stays current without re-rendering its row. */
export function RelativeTime({ timestamp, timezone }) {
  const [, refresh] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return <Text variant="caption">{formatRelativeTime(timestamp, timezone)}</Text>;
}

RelativeTime.propTypes = {
  timestamp: PropTypes.string.isRequired,
  timezone: PropTypes.string.isRequired,
};
