import PropTypes from 'prop-types';

import { useChangeRole, useInviteMember, useRemoveMember } from '../../api/team';
import { ListCard, ListRow, Sheet, showErrorToast, showToast, useConfirm } from '../../components';
import { useCurrentLocation } from '../../session';
import { ROLE_DESCRIPTIONS } from '../../utils/roles';

const ROLE_CHANGES = {
  staff: { role: 'owner', label: 'Make owner', result: 'is now an owner' },
  owner: { role: 'staff', label: 'Make staff', result: 'is now staff' },
};

function buildToastCallbacks(successMessage) {
  return { onSuccess: () => showToast(successMessage), onError: showErrorToast };
}

/** @param {{member: import('../../api/team').TeamMember | null}} props */
export function MemberSheet({ member, isOpen, onClose }) {
  const location = useCurrentLocation();
  const confirm = useConfirm();
  const inviteMember = useInviteMember(location.id);
  const changeRole = useChangeRole(location.id);
  const removeMember = useRemoveMember(location.id);
  if (!member) {
    return null;
  }
  const { id, email, displayName, role, isInvited } = member;
  const roleChange = ROLE_CHANGES[role];

  function handleResend() {
    onClose();
    inviteMember.mutate(
      { email, displayName, role },
      buildToastCallbacks(`Invitation sent to ${email}`),
    );
  }

  function handleRoleChange() {
    onClose();
    changeRole.mutate(
      { memberId: id, role: roleChange.role },
      buildToastCallbacks(`${displayName} ${roleChange.result}`),
    );
  }

  async function handleRemove() {
    onClose();
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${location.name} straight away. The stamps they gave are kept.`,
      confirmLabel: 'Yes, remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMember.mutate(id, buildToastCallbacks(`${displayName} was removed`));
    }
  }

  return (
    <Sheet title={displayName} isOpen={isOpen} onClose={onClose}>
      <ListCard>
        {isInvited && (
          <ListRow
            icon="mail-outline"
            title="Resend invitation"
            subtitle={email}
            trailing={null}
            onPress={handleResend}
          />
        )}
        <ListRow
          icon="swap-vertical"
          title={roleChange.label}
          subtitle={ROLE_DESCRIPTIONS[roleChange.role]}
          trailing={null}
          onPress={handleRoleChange}
        />
        <ListRow
          icon="person-remove-outline"
          tone="error"
          title="Remove from team"
          trailing={null}
          onPress={handleRemove}
        />
      </ListCard>
    </Sheet>
  );
}

MemberSheet.propTypes = {
  member: PropTypes.object,
  isOpen: PropTypes.bool.isRequired,
  onClose: PropTypes.func.isRequired,
};
