import { ListCard, Notice, showErrorToast, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { usePushPermission } from '../../session';
import { useIsOnline } from '../../utils/useIsOnline';
import { AlertPrefRow } from './AlertPrefRow';
import { ALERT_PREFS } from './alertPrefs';

export function NotificationSettings() {
  const { externalLinks } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const isOnline = useIsOnline();

  const actionsByPermission = {
    undetermined: { label: 'Allow notifications', onPress: () => requestPermission() },
    denied: {
      label: 'Open settings',
      onPress: () => externalLinks.openSettings().catch(showErrorToast),
    },
  };
  const action = actionsByPermission[permission];

  return (
    <>
      {action && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title="Notifications are off on this phone"
          message="You’ll see alerts only while Dinewick is open."
          action={action}
        />
      )}
      <ListCard label="Notifications">
        {ALERT_PREFS.map((pref) => (
          <AlertPrefRow key={pref.name} {...pref} />
        ))}
      </ListCard>
      {!isOnline && (
        <Text variant="caption" align="center">
          You can change these once you’re back online.
        </Text>
      )}
    </>
  );
}
