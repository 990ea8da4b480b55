import PropTypes from 'prop-types';
import { AccessibilityInfo, Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { spacing, TONES } from '../../../theme';
import { joinLabelParts } from '../../../utils/text';
import { Button } from '../../atoms/Button/Button';
import { Icon } from '../../atoms/Icon/Icon';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { useToastClearance } from './clearance';
import { useStyles } from './styles';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

/**
 * `action` adds a button. `onPress` makes the whole toast one, and `detail` is a second line.
 *
 * @param {string} message
 * @param {{tone?: keyof TONES, icon?: string, detail?: string, onPress?: () => void,
 *   action?: {label: string, onPress: () => void}}} [options]
 */
export function showToast(message, { tone = 'success', ...options } = {}) {
  const spokenText = joinLabelParts(message, options.detail);
  AccessibilityInfo.announceForAccessibility(spokenText);
  Toast.show({
    type: 'message',
    // At the bottom, the keyboard would cover it on Android.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    props: { message, spokenText, tone, ...options },
    visibilityTime: options.action || options.onPress ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function showErrorToast(error) {
  showToast(error.message, { tone: 'error' });
}

function ToastCard({
  message,
  spokenText,
  tone,
  icon = TONES[tone].icon,
  detail,
  action,
  onPress,
}) {
  const styles = useStyles();
  // Not `bottomOffset`, which is read only when a toast is shown; a toast outlives its screen.
  const toastStyle = [styles.toast, { marginBottom: useToastClearance() }];

  function hideAndCall(callback) {
    Toast.hide();
    callback();
  }

  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.message}>
        <Text variant="label">{message}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        aria-label={spokenText}
        onPress={() => hideAndCall(onPress)}
        style={({ pressed }) => [toastStyle, pressed && styles.pressed]}
      >
        {content}
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Pressable>
    );
  }
  return (
    <View style={toastStyle}>
      {content}
      {action && (
        <Button variant="text" label={action.label} onPress={() => hideAndCall(action.onPress)} />
      )}
    </View>
  );
}

ToastCard.propTypes = {
  message: PropTypes.string.isRequired,
  spokenText: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)).isRequired,
  icon: PropTypes.string,
  detail: PropTypes.string,
  onPress: PropTypes.func,
  action: PropTypes.shape({ label: PropTypes.string, onPress: PropTypes.func }),
};

const toastConfig = {
  message: (toast) => toast.isVisible && <ToastCard {...toast.props} />,
  // The library renders its default type until the first `Toast.show`.
  success: () => null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + spacing.md}
    />
  );
}
