import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  NEW_PASSWORD_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from '../../components/auth/credentialFields';
import { FormIntro } from '../../components/auth/FormIntro';
import { FormScreen, FormTextField, useToast } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { useChangePasswordMutation } from '../../services/api/generated/endpoints';
import { newPasswordRule } from '../../services/formRules';

const schema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: newPasswordRule,
});

export function ChangePasswordScreen({ navigation }: RootStackScreenProps<'ChangePassword'>) {
  const { showToast } = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function savePassword(body: z.output<typeof schema>): Promise<void> {
    await changePassword({ body }).unwrap();
    showToast('Password changed.');
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Change password"
      submitLabel="Save password"
      form={form}
      onSubmit={savePassword}
    >
      <FormIntro
        icon="key"
        title="Pick a new password"
        message="You'll stay signed in here. Your other devices will be signed out."
      />
      <FormTextField
        control={form.control}
        name="currentPassword"
        {...PASSWORD_FIELD_PROPS}
        label="Current password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField control={form.control} name="newPassword" {...NEW_PASSWORD_FIELD_PROPS} />
    </FormScreen>
  );
}
