import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import PropTypes from 'prop-types';

import { useTheme } from '../../../theme';

/** A decorative Ionicon, hidden from screen readers. `color` is a key of `theme.colors`. */
export function Icon({ name, size = 20, color = 'primary', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
  style: PropTypes.any,
};
