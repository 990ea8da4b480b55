import PropTypes from 'prop-types';
import { View } from 'react-native';

import { formatUpdateTime } from '../../../utils/dates';
import { useIsOnline } from '../../../utils/useIsOnline';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** Shown while offline. `updatedAt` is the `dataUpdatedAt` of the screen's main query. */
export function OfflineBanner({ updatedAt }) {
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View style={styles.banner} accessible role="status" aria-live="polite">
      <View style={styles.content}>
        <Icon name="cloud-offline-outline" size={18} color="warning" />
        <Text variant="label" color="warning">
          Offline
        </Text>
        {updatedAt > 0 && (
          <Text variant="caption" color="warning">
            {`Last updated ${formatUpdateTime(updatedAt)}`}
          </Text>
        )}
      </View>
    </View>
  );
}

OfflineBanner.propTypes = { updatedAt: PropTypes.number };
