import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useStyles } from './styles';

/** A bordered surface. With `onPress` it is one button, named by `accessibilityLabel`. */
export function Card({ children, onPress, accessibilityLabel, isHighlighted = false, style }) {
  const styles = useStyles();
  const surfaceStyle = [styles.surface, isHighlighted && styles.highlighted];
  if (!onPress) {
    return <View style={[surfaceStyle, styles.content, style]}>{children}</View>;
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      borderless
      style={[surfaceStyle, style]}
    >
      <View style={styles.content}>{children}</View>
    </TouchableRipple>
  );
}

Card.propTypes = {
  children: PropTypes.node,
  onPress: PropTypes.func,
  accessibilityLabel: PropTypes.string,
  isHighlighted: PropTypes.bool,
  style: PropTypes.any,
};
