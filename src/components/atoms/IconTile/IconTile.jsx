import PropTypes from 'prop-types';
import { View } from 'react-native';

import { TONES, useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

const ICON_SIZES = { small: 18, medium: 22, large: 36 };

export function IconTile({ icon, tone = 'primary', size = 'small', isFilled = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, onColor, container } = TONES[tone];
  return (
    <View style={[styles[size], { backgroundColor: colors[isFilled ? color : container] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={isFilled ? onColor : color} />
    </View>
  );
}

IconTile.propTypes = {
  icon: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  size: PropTypes.oneOf(Object.keys(ICON_SIZES)),
  isFilled: PropTypes.bool,
};
