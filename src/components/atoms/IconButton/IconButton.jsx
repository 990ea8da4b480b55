import PropTypes from 'prop-types';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { useTheme } from '../../../theme';
import { useStyles } from './styles';

const VARIANT_COLORS = {
  tonal: { icon: 'primary', container: 'primaryContainer' },
  plain: { icon: 'onSurfaceVariant' },
  onBrand: { icon: 'onBrand', container: 'onBrandContainer' },
};

export function IconButton({ icon, label, onPress, variant = 'tonal', isDisabled = false, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PaperIconButton
      icon={icon}
      size={22}
      accessibilityLabel={label}
      iconColor={colors[VARIANT_COLORS[variant].icon]}
      containerColor={colors[VARIANT_COLORS[variant].container]}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    />
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANT_COLORS)),
  isDisabled: PropTypes.bool,
  style: PropTypes.any,
};
