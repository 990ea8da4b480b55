import PropTypes from 'prop-types';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { useStyles } from './styles';

const MAX_COUNT = 99;

/** A count, absent at zero. The control that holds it must include `count` in its own label. */
export function Badge({ count, isInverted = false, style }) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, isInverted && styles.inverted, style]} aria-hidden>
      <Text
        variant="small"
        color={isInverted ? 'primary' : 'onPrimary'}
        maxFontSizeMultiplier={1.5}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

Badge.propTypes = { count: PropTypes.number, isInverted: PropTypes.bool, style: PropTypes.any };
