import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { HANDLE_FIELD_PROPS } from '../../components/auth/credentialFields';
import {
  Banner,
  Button,
  Column,
  FormOptionCards,
  FormTextField,
  Text,
  type CardOption,
} from '../../components/ui';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSignOut } from '../../hooks/useSignOut';
import { handleRule } from '../../services/account/profileForm';
import { useClaimHandleMutation } from '../../services/api/generated/endpoints';

const schema = z.object({
  handle: handleRule,
  isPrivate: z.boolean('Choose who can see your cars and check-ins.'),
});

const PRIVACY_OPTIONS: CardOption<boolean>[] = [
  {
    value: false,
    label: 'Everyone',
    description: 'Any member can see them and follow you.',
    icon: 'earth',
  },
  {
    value: true,
    label: 'Approved followers',
    description: 'Others see you as "Private member".',
    icon: 'lock-closed',
  },
];

export function HandleScreen() {
  const signOut = useSignOut();
  const [claimHandle] = useClaimHandleMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { handle: '' } });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, async body => {
    await claimHandle({ body }).unwrap();
  });

  return (
    <AuthLayout>
      <Column gap="xl">
        <Column gap="xs">
          <Text role="heading" variant="display">
            Pick your handle
          </Text>
          <Text color="textMuted">It's how people find you and your builds.</Text>
        </Column>
        <FormTextField
          control={form.control}
          name="handle"
          {...HANDLE_FIELD_PROPS}
          placeholder="apex_hunter"
        />
        <FormOptionCards
          control={form.control}
          name="isPrivate"
          label="Who can see your cars and check-ins?"
          options={PRIVACY_OPTIONS}
        />
        <Column gap="sm">
          {formError ? <Banner tone="danger" message={formError} /> : null}
          <Button label="Continue" isLoading={isSubmitting} onPress={submitForm} />
          <Button variant="link" isCompact label="Use another account" onPress={signOut} />
        </Column>
      </Column>
    </AuthLayout>
  );
}
