import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useTeam } from '../../api/team';
import { Avatar, ListCard, ListRow, OnlineButton, QueryContent, Screen } from '../../components';
import { useCurrentLocation, useMember } from '../../session';
import { MemberSheet } from './MemberSheet';

const SECTION_LABELS = { owner: 'Owners', staff: 'Staff' };

export function TeamScreen() {
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const { id: ownId } = useMember();
  const teamQuery = useTeam(location.id);
  // The member outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ isOpen: false, member: null });

  function renderMember(member) {
    const isSelf = member.id === ownId;
    return (
      <ListRow
        key={member.id}
        leading={<Avatar name={member.displayName} />}
        title={isSelf ? `${member.displayName} (you)` : member.displayName}
        subtitle={member.isInvited ? `Invited\n${member.email}` : member.email}
        onPress={isSelf ? undefined : () => setSheet({ isOpen: true, member })}
      />
    );
  }

  function renderSections({ items }) {
    return Object.entries(SECTION_LABELS).map(([role, label]) => {
      const members = items.filter((member) => member.role === role);
      return (
        <ListCard key={role} label={label}>
          {members.map(renderMember)}
          {members.length === 0 && (
            <ListRow
              icon="people-outline"
              title="Nobody yet"
              subtitle="Invite the people who stamp cards at the counter."
            />
          )}
        </ListCard>
      );
    });
  }

  return (
    <Screen
      title="Team"
      updatedAt={teamQuery.dataUpdatedAt}
      onRefresh={() => teamQuery.refetch()}
      footer={
        <OnlineButton
          label="Invite a member"
          icon="person-add"
          offlineReason="You can change the team once you’re back online."
          onPress={() => navigation.navigate('InviteMember')}
        />
      }
    >
      <QueryContent query={teamQuery}>{renderSections}</QueryContent>
      <MemberSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
    </Screen>
  );
}
