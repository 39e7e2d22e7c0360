import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { HANDLE_FIELD_PROPS } from '../../components/auth/credentialFields';
import { FormIntro } from '../../components/auth/FormIntro';
import { FormScreen, FormTextField, ListRow, RowGroup } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { normalizeHandle } from '../../services/account/profileForm';
import { selectMe } from '../../store/account/accountSlice';
import { deleteAccount } from '../../store/account/signOut';
import { useAppSelector } from '../../store/hooks';

export function DeleteAccountScreen() {
  const runtime = useRuntime();
  const { handle } = useAppSelector(selectMe);
  const schema = z.object({
    handle: z
      .string()
      .refine(text => normalizeHandle(text) === handle, `Type ${handle} to confirm.`),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { handle: '' } });

  return (
    <FormScreen
      title="Delete account"
      submitLabel="Delete my account"
      submitVariant="destructive"
      form={form}
      onSubmit={() => deleteAccount(runtime)}
    >
      <FormIntro
        icon="trash"
        iconColor="danger"
        title="This can't be undone"
        message="Your account is deleted right away, and all your devices are signed out."
      />
      <RowGroup>
        <ListRow
          icon="car-sport"
          iconColor="danger"
          title="Everything you added goes"
          subtitle="Cars, mod logs, photos, meets, posts, spots and messages."
        />
        <ListRow
          icon="people"
          title="Clubs and cruises carry on"
          subtitle="Another member takes over the ones you run."
        />
        <ListRow
          icon="card"
          iconColor="warning"
          title="A subscription keeps billing"
          subtitle="If you have one, cancel it in your app store first."
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="handle"
        {...HANDLE_FIELD_PROPS}
        label="Your handle"
        hint={`Type ${handle} to confirm.`}
      />
    </FormScreen>
  );
}
