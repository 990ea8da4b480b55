import PropTypes from 'prop-types';
import { View } from 'react-native';

import { TONES, useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** Takes one row of a status lookup table: `<StatusPill {...REVIEW_STATES[state]} />`. */
export function StatusPill({ label, tone, icon, accessibilityLabel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, container } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="small" color={color} style={styles.label} aria-label={accessibilityLabel}>
        {label}
      </Text>
    </View>
  );
}

StatusPill.propTypes = {
  label: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)).isRequired,
  icon: PropTypes.string,
  accessibilityLabel: PropTypes.string,
};
