import { View } from 'react-native';

import { Button, ListCard, ListRow, Sheet, Text } from '../../components';
import { ALERT_PREFS } from '../../screens/Settings/alertPrefs';
import { useMember, usePushPermission, usePushPromptState } from '../../session';
import { createStyles, spacing } from '../../theme';

const useStyles = createStyles(() => ({
  actions: { gap: spacing.xs, marginTop: spacing.xs },
}));

/** Gives the reason for notifications before the system asks, once a toggle of the member is on. */
export function PermissionPrompt() {
  const styles = useStyles();
  const { prefs } = useMember();
  const { permission, requestPermission } = usePushPermission();
  const { isAnswered, markAnswered } = usePushPromptState();
  const enabledPrefs = ALERT_PREFS.filter(({ name }) => prefs[name]);

  function handleAccept() {
    markAnswered();
    requestPermission();
  }

  return (
    <Sheet
      title="Don’t keep a guest waiting"
      isOpen={permission === 'undetermined' && !isAnswered && enabledPrefs.length > 0}
      onClose={markAnswered}
    >
      <Text color="onSurfaceVariant">
        Allow notifications to hear about these while Dinewick is closed. You can change them in
        Settings.
      </Text>
      <ListCard>
        {enabledPrefs.map(({ name, ...row }) => (
          <ListRow key={name} {...row} />
        ))}
      </ListCard>
      <View style={styles.actions}>
        <Button label="Turn on notifications" icon="notifications" onPress={handleAccept} />
        <Button label="Not now" variant="text" onPress={markAnswered} />
      </View>
    </Sheet>
  );
}
