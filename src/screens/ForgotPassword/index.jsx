import { useNavigation, useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useRequestPasswordReset } from '../../api/auth';
import inputRules from '../../api/inputRules.json';
import { Button, EmptyState, FormError, FormField, Screen, Text } from '../../components';
import { buildEmailRules, EMAIL_INPUT_PROPS, setServerErrors } from '../../utils/forms';

const TITLE = 'Reset password';
const EMAIL_RULES = buildEmailRules(inputRules.PasswordResetInput.email);

export function ForgotPasswordScreen() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const passwordReset = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: params?.email ?? '' } });

  const submitForm = form.handleSubmit(({ email }) =>
    passwordReset.mutate(email.trim(), { onError: (error) => setServerErrors(form, error) }),
  );

  if (passwordReset.isSuccess) {
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Back to sign in" onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="mail-unread-outline"
          tone="success"
          title="Check your email"
          message={`If ${passwordReset.variables} has an account, a link to choose a new password is on its way.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Send reset link" isLoading={passwordReset.isPending} onPress={submitForm} />
      }
    >
      <Text>
        Enter the address you sign in with, and we’ll send you a link to choose a new password.
      </Text>
      <FormField
        control={form.control}
        name="email"
        rules={EMAIL_RULES}
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
    </Screen>
  );
}
