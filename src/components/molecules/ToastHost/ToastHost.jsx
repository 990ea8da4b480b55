import PropTypes from 'prop-types';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { TONES } from '../../../theme';
import { Button } from '../../atoms/Button/Button';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 88;
const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

/**
 * @param {string} message
 * @param {{tone?: keyof TONES, action?: {label: string, onPress: () => void}}} [options]
 */
export function showToast(message, { tone = 'success', action } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    props: { message, tone, action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function showErrorToast(error) {
  showToast(error.message, { tone: 'error' });
}

function ToastCard({ message, tone, action }) {
  const styles = useStyles();

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <IconTile icon={TONES[tone].icon} tone={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" label={action.label} onPress={handleAction} />}
    </View>
  );
}

ToastCard.propTypes = {
  message: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)).isRequired,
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
    <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}
