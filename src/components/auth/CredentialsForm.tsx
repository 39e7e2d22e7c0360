import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useRegisterUserMutation, useSignInMutation } from '../../services/api/generated/endpoints';
import { emailRule, newPasswordRule } from '../../services/formRules';
import { spacing } from '../../theme';
import { Banner, Button, Column, FormTextField } from '../ui';
import {
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from './credentialFields';

export type AuthMode = 'signIn' | 'register';

const SCHEMAS = {
  signIn: z.object({ email: emailRule, password: z.string().min(1, 'Enter your password.') }),
  register: z.object({ email: emailRule, password: newPasswordRule }),
};

export function CredentialsForm({ mode }: { mode: AuthMode }) {
  const isRegistering = mode === 'register';
  const navigation = useNavigation();
  const { sessions } = useRuntime();
  const [signIn] = useSignInMutation();
  const [registerUser] = useRegisterUserMutation();
  const form = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });

  const { clearErrors } = form;
  useEffect(() => clearErrors(), [clearErrors, mode]);

  const { submitForm, isSubmitting, formError } = useFormSubmit(form, async body => {
    const request = isRegistering ? registerUser({ body }) : signIn({ body });
    await sessions.saveSession(await request.unwrap());
  });

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        isLabelHidden
        placeholder="Email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...(isRegistering ? NEW_PASSWORD_FIELD_PROPS : PASSWORD_FIELD_PROPS)}
        label="Password"
        isLabelHidden
        placeholder="Password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {!isRegistering && (
        <Button
          variant="link"
          isCompact
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          style={styles.forgotButton}
        />
      )}
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Button
        label={isRegistering ? 'Create account' : 'Sign in'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
