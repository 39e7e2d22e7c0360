import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useRegisterUserMutation, useSignInMutation } from '../../services/api/generated/endpoints';
import { emailRule, newPasswordRule } from '../../services/formRules';
import { Banner, Button, Column, FormTextField } from '../ui';

export type AuthMode = 'signIn' | 'register';

const SCHEMAS = {
  signIn: z.object({ email: emailRule, password: z.string().min(1, 'Enter your password.') }),
  register: z.object({ email: emailRule, password: newPasswordRule }),
};

export function CredentialsForm({ mode }: { mode: AuthMode }) {
  const isRegistering = mode === 'register';
  const { sessions } = useRuntime();
  const [signIn] = useSignInMutation();
  const [registerUser] = useRegisterUserMutation();
  const form = useForm({
    resolver: zodResolver(SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });

  const { submitForm, isSubmitting, formError } = useFormSubmit(form, async body => {
    const request = isRegistering ? registerUser({ body }) : signIn({ body });
    await sessions.saveSession(await request.unwrap());
  });

  return (
    <Column gap="md">
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        isLabelHidden
        placeholder="Email"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        isLabelHidden
        placeholder={isRegistering ? 'Password, 8 or more characters' : 'Password'}
        icon="lock-closed-outline"
        secureTextEntry
        autoComplete={isRegistering ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {formError ? <Banner tone="danger" message={formError} /> : null}
      <Button
        label={isRegistering ? 'Create account' : 'Sign in'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Column>
  );
}
