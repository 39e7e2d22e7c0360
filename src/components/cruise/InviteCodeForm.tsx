import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { inviteFormSchema, type InviteFormValues } from '../../services/cruise/cruiseForms';
import { fonts } from '../../theme';
import { FormScreen, FormTextField, ListRow, RowGroup } from '../ui';

export function InviteCodeForm({
  onSubmit,
}: {
  onSubmit(values: InviteFormValues): Promise<void>;
}) {
  const form = useForm<InviteFormValues>({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { inviteCode: '' },
  });
  return (
    <FormScreen title="Join a cruise" submitLabel="Find cruise" form={form} onSubmit={onSubmit}>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        hint="Six characters. Anyone in the cruise can tell you."
        placeholder="······"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.codeInput}
      />
      <RowGroup>
        <ListRow
          icon="qr-code-outline"
          title="Have a QR code?"
          subtitle="Point your phone's camera at it, and the cruise opens here."
        />
      </RowGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontFamily: fonts.figure, fontSize: 44, letterSpacing: 8, textAlign: 'center' },
});
