import { useForm } from 'react-hook-form';

import inputRules from '../../api/inputRules.json';
import { useInviteMember } from '../../api/team';
import {
  FormError,
  FormField,
  OnlineButton,
  RadioList,
  Screen,
  showToast,
  Text,
  useDiscardGuard,
} from '../../components';
import { useCurrentLocation } from '../../session';
import {
  buildEmailRules,
  buildNextFieldProps,
  buildTextRules,
  EMAIL_INPUT_PROPS,
  setServerErrors,
} from '../../utils/forms';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../utils/roles';

const NAME_RULES = buildTextRules(inputRules.InvitationInput.displayName, {
  requiredMessage: 'Enter a name',
});
const EMAIL_RULES = buildEmailRules(inputRules.InvitationInput.email);
const ROLE_OPTIONS = Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => ({
  value: role,
  label: ROLE_LABELS[role],
  description,
}));

export function InviteMemberScreen() {
  const location = useCurrentLocation();
  const inviteMember = useInviteMember(location.id);
  const form = useForm({ defaultValues: { displayName: '', email: '', role: 'staff' } });
  const goBackAfterSave = useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit((invitation) =>
    inviteMember.mutate(invitation, {
      onSuccess({ email }) {
        showToast(`Invitation sent to ${email}`);
        goBackAfterSave();
      },
      onError: (error) => setServerErrors(form, error),
    }),
  );

  return (
    <Screen
      title="Invite a member"
      footer={
        <>
          <FormError control={form.control} />
          <OnlineButton
            label="Send invitation"
            icon="send"
            offlineReason="You can invite someone once you’re back online."
            isLoading={inviteMember.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Text>{`We’ll email them a link to join ${location.name}.`}</Text>
      <FormField
        control={form.control}
        name="displayName"
        rules={NAME_RULES}
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        {...buildNextFieldProps(form, 'email')}
      />
      <FormField
        control={form.control}
        name="email"
        rules={EMAIL_RULES}
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="done"
      />
      <RadioList control={form.control} name="role" label="Role" options={ROLE_OPTIONS} />
    </Screen>
  );
}
