import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { EMAIL_FIELD_PROPS } from '../../components/auth/credentialFields';
import { FormIntro } from '../../components/auth/FormIntro';
import { FormScreen, FormTextField } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { useSendResetCodeMutation } from '../../services/api/generated/endpoints';
import { emailRule } from '../../services/formRules';

const schema = z.object({ email: emailRule });

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootStackScreenProps<'ForgotPassword'>) {
  const [sendResetCode] = useSendResetCodeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: route.params });

  async function requestCode({ email }: z.output<typeof schema>): Promise<void> {
    await sendResetCode({ body: { email } }).unwrap();
    navigation.replace('ResetPassword', { email });
  }

  return (
    <FormScreen title="Reset password" submitLabel="Send code" form={form} onSubmit={requestCode}>
      <FormIntro
        icon="key"
        title="Lost your keys?"
        message="Enter your account's email and we'll send you a six-digit code."
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
