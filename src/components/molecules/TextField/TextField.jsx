import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useTheme } from '../../../theme';
import { countCharacters, formatNumber } from '../../../utils/text';
import { AlertText } from '../../atoms/AlertText/AlertText';
import { Icon } from '../../atoms/Icon/Icon';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

// Paper's default is 1.5. The input's fixed height fits one line at twice the size.
const MAX_FONT_SCALE = 2;

/**
 * A labelled input; other props go to the TextInput. `characterLimit` shows a counter and never
 * truncates `value`, so pasted text is not lost.
 */
export function TextField({
  label,
  value,
  error,
  hint,
  icon,
  characterLimit,
  isPassword = false,
  multiline = false,
  isTall = false,
  ...inputProps
}) {
  const styles = useStyles();
  const { dark } = useTheme();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const characterCount = countCharacters(value);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {characterLimit && (
          <Text variant="caption" color={characterCount > characterLimit ? 'error' : undefined}>
            {`${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`}
          </Text>
        )}
      </View>
      <View style={styles.inputRow}>
        <TextInput
          mode="outlined"
          aria-label={label}
          value={value}
          error={Boolean(error)}
          multiline={multiline}
          secureTextEntry={isPassword && !isPasswordVisible}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, multiline && styles.multilineInput]}
          outlineStyle={styles.outline}
          contentStyle={[
            icon && styles.contentAfterIcon,
            isPassword && styles.contentBeforeButton,
            multiline && styles.multilineContent,
            isTall && styles.tallContent,
          ]}
          {...inputProps}
        />
        {icon && <Icon name={icon} color="onSurfaceVariant" style={styles.icon} />}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.button}
          />
        )}
      </View>
      {error && <AlertText>{error}</AlertText>}
      {!error && hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  error: PropTypes.string,
  hint: PropTypes.string,
  icon: PropTypes.string,
  characterLimit: PropTypes.number,
  isPassword: PropTypes.bool,
  multiline: PropTypes.bool,
  isTall: PropTypes.bool,
};
