import PropTypes from 'prop-types';
import { View } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { TONES, useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

function getColorNames(variant, tone) {
  if (variant === 'text') {
    return { content: tone.color };
  }
  if (variant === 'tonal') {
    return { content: tone.color, background: tone.container };
  }
  return { content: tone.onColor, background: tone.color };
}

/** Built on TouchableRipple because Paper's Button truncates its label at large text sizes. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { content, background } = isDisabled
    ? getColorNames(variant === 'text' ? 'text' : 'tonal', TONES.neutral)
    : getColorNames(variant, TONES[tone]);

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      borderless
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size={18} color={colors[content]} aria-hidden />}
        {!isLoading && icon && <Icon name={icon} size={18} color={content} />}
        <Text variant="subheading" color={content} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(['filled', 'tonal', 'text']),
  tone: PropTypes.oneOf(Object.keys(TONES)),
  isCompact: PropTypes.bool,
  isLoading: PropTypes.bool,
  isDisabled: PropTypes.bool,
  style: PropTypes.any,
};
