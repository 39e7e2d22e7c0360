import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import { z } from 'zod';
import {
  Banner,
  FormChipGroup,
  FormOptionCards,
  FormScreen,
  FormTextField,
  type CardOption,
  type ChipOption,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import {
  useCreateClubMutation,
  useUpdateClubMutation,
} from '../../services/api/generated/endpoints';
import { createNameRule, longTextRule } from '../../services/formRules';

const clubFormSchema = z.object({
  name: createNameRule('Give the club a name.'),
  description: longTextRule,
  isPrivate: z.boolean(),
  allowsMemberPosts: z.boolean(),
});

type ClubFormValues = z.output<typeof clubFormSchema>;

const NEW_CLUB_VALUES: ClubFormValues = {
  name: '',
  description: '',
  isPrivate: false,
  allowsMemberPosts: true,
};

const PRIVACY_OPTIONS: CardOption<boolean>[] = [
  {
    value: false,
    label: 'Public',
    description: 'Anyone can read the posts and join.',
    icon: 'earth',
  },
  {
    value: true,
    label: 'Private',
    description: 'You approve each member. Only members see the posts.',
    icon: 'lock-closed',
  },
];

const POSTING_OPTIONS: ChipOption<boolean>[] = [
  { value: true, label: 'All members', icon: 'people' },
  { value: false, label: 'Only the admin', icon: 'key' },
];

export function ClubFormScreen({ navigation, route }: RootStackScreenProps<'ClubForm'>) {
  const { club } = route.params;
  const [newClubId] = useState(() => generateId());
  const [createClub] = useCreateClubMutation();
  const [updateClub] = useUpdateClubMutation();
  const form = useForm<ClubFormValues>({
    resolver: zodResolver(clubFormSchema),
    defaultValues: club ?? NEW_CLUB_VALUES,
  });
  const { control } = form;
  const isBecomingPublic = club?.isPrivate && !form.watch('isPrivate');

  async function saveClub(body: ClubFormValues): Promise<void> {
    if (club) {
      await updateClub({ clubId: club.id, body }).unwrap();
      navigation.goBack();
    } else {
      await createClub({ body: { ...body, id: newClubId } }).unwrap();
      navigation.replace('ClubDetail', { clubId: newClubId });
    }
  }

  return (
    <FormScreen
      title={club ? 'Edit club' : 'Start a club'}
      submitLabel={club ? 'Save changes' : 'Create club'}
      form={form}
      onSubmit={saveClub}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="North Shore Miatas"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder="Which cars, which city, how often you meet…"
      />
      <FormOptionCards
        control={control}
        name="isPrivate"
        label="Who can join?"
        options={PRIVACY_OPTIONS}
      />
      {isBecomingPublic && (
        <Banner message="Earlier posts by members with public profiles will be visible to everyone." />
      )}
      <FormChipGroup
        control={control}
        name="allowsMemberPosts"
        label="Who can post?"
        hint="Every member can write in the club's chat."
        options={POSTING_OPTIONS}
      />
    </FormScreen>
  );
}
