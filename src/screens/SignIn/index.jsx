import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import inputRules from '../../api/inputRules.json';
import { Button, FormError, FormField, Notice, Text } from '../../components';
import { useExpiredEmail, useSignIn } from '../../session';
import {
  buildEmailRules,
  buildNextFieldProps,
  EMAIL_INPUT_PROPS,
  setServerErrors,
} from '../../utils/forms';
import { Hero } from './Hero';
import { useStyles } from './styles';

const EMAIL_RULES = buildEmailRules(inputRules.LoginInput.email);
const PASSWORD_RULES = { required: 'Enter your password' };

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const signIn = useSignIn();
  const expiredEmail = useExpiredEmail();
  const form = useForm({ defaultValues: { email: expiredEmail ?? '', password: '' } });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ email, password }) =>
    signIn({ email: email.trim(), password }).catch((error) => setServerErrors(form, error)),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <Hero />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.form}>
            <View>
              <Text variant="title" role="heading">
                Welcome back
              </Text>
              <Text color="onSurfaceVariant">Sign in with your business account.</Text>
            </View>
            {expiredEmail && !errors.root?.server && (
              <Notice message="Your session has expired. Sign in again to pick up where you left off." />
            )}
            <FormField
              control={form.control}
              name="email"
              rules={EMAIL_RULES}
              label="Email"
              {...EMAIL_INPUT_PROPS}
              autoComplete="username"
              {...buildNextFieldProps(form, 'password')}
            />
            <FormField
              control={form.control}
              name="password"
              rules={PASSWORD_RULES}
              label="Password"
              icon="lock-closed-outline"
              isPassword
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
            <FormError control={form.control} />
            <View style={styles.actions}>
              <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
              <Button
                variant="text"
                label="Forgot password?"
                onPress={() =>
                  navigation.navigate('ForgotPassword', { email: form.getValues('email') })
                }
              />
            </View>
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
