import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { NEW_PASSWORD_FIELD_PROPS } from '../../components/auth/credentialFields';
import { FormIntro } from '../../components/auth/FormIntro';
import { Button, FormScreen, FormTextField, useToast } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootStackScreenProps } from '../../navigation/types';
import {
  useResetPasswordMutation,
  useSendResetCodeMutation,
} from '../../services/api/generated/endpoints';
import { newPasswordRule } from '../../services/formRules';
import { fonts, spacing } from '../../theme';

const schema = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits from the email.'),
  password: newPasswordRule,
});

export function ResetPasswordScreen({ route }: RootStackScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { sessions } = useRuntime();
  const { showToast, showError } = useToast();
  const [resetPassword] = useResetPasswordMutation();
  const [sendResetCode, { isLoading: isResending }] = useSendResetCodeMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });

  function resendCode(): void {
    sendResetCode({ body: { email } })
      .unwrap()
      .then(() => showToast('A new code is on its way.'), showError);
  }

  async function savePassword(values: z.output<typeof schema>): Promise<void> {
    await sessions.saveSession(await resetPassword({ body: { email, ...values } }).unwrap());
  }

  return (
    <FormScreen
      title="Reset password"
      submitLabel="Save and sign in"
      form={form}
      onSubmit={savePassword}
    >
      <FormIntro
        icon="mail-unread"
        title="Check your email"
        message={`If ${email} has an account, we sent it a code that works for 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        placeholder="000000"
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        trailing={
          <Button
            variant="link"
            isCompact
            label="Resend"
            isLoading={isResending}
            onPress={resendCode}
          />
        }
      />
      <FormTextField control={form.control} name="password" {...NEW_PASSWORD_FIELD_PROPS} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.figure, fontSize: 28, letterSpacing: 8, paddingVertical: spacing.sm },
});
