import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { useMemberUpdatedAt } from '../../api/member';
import { Avatar, ListCard, ListRow, Screen, Text } from '../../components';
import { useCurrentLocation, useMember } from '../../session';
import { ROLE_LABELS } from '../../utils/roles';
import { NotificationSettings } from './NotificationSettings';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const location = useCurrentLocation();
  const updatedAt = useMemberUpdatedAt(member);
  return (
    <Screen title="Settings" updatedAt={updatedAt}>
      <ListCard>
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={member.email}
        />
      </ListCard>
      <NotificationSettings />
      <ListCard label={`${location.name} · ${ROLE_LABELS[location.role]}`}>
        <ListRow
          icon="calendar-outline"
          title="Latest weekly summary"
          subtitle="Reviews, cases and stamps"
          onPress={() => navigation.navigate('WeeklySummary')}
        />
        {location.isOwner && (
          <ListRow
            icon="sparkles-outline"
            title="Reply style"
            subtitle="Tone and sign-off of suggested replies"
            onPress={() => navigation.navigate('ReplyStyle')}
          />
        )}
        {location.isOwner && (
          <ListRow
            icon="people-outline"
            title="Team"
            subtitle="Invite and remove members"
            onPress={() => navigation.navigate('Team')}
          />
        )}
      </ListCard>
      <ListCard label="Account">
        <SignOutRow />
      </ListCard>
      <Text variant="caption" align="center">
        {`Version ${Constants.expoConfig.version}`}
      </Text>
    </Screen>
  );
}
