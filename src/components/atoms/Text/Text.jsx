import PropTypes from 'prop-types';
import { Text as PaperText } from 'react-native-paper';

import { typography, useTheme } from '../../../theme';

const DEFAULT_COLORS = {
  display: 'onBackground',
  title: 'onBackground',
  heading: 'onBackground',
  subheading: 'onBackground',
  caption: 'onSurfaceVariant',
};

/** `variant` is a key of `typography`, and `color` a key of `theme.colors`. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  const { colors } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'onSurface';
  return (
    <PaperText
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align ?? 'auto', writingDirection: 'auto' },
        style,
      ]}
      {...textProps}
    />
  );
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.string,
  align: PropTypes.oneOf(['left', 'center', 'right']),
  style: PropTypes.any,
};
