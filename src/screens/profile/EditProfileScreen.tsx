import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { HANDLE_FIELD_PROPS } from '../../components/auth/credentialFields';
import { AvatarField } from '../../components/profile/AvatarField';
import { FormScreen, FormTextField } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { profileFormSchema, type ProfileFormValues } from '../../services/account/profileForm';
import { LIMITS } from '../../services/api/generated/limits';
import { selectMe } from '../../store/account/accountSlice';
import { saveProfile } from '../../store/account/saveProfile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function EditProfileScreen({ navigation }: RootStackScreenProps<'EditProfile'>) {
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      avatarSource: me.avatarUrl,
      displayName: me.displayName,
      handle: me.handle ?? '',
      bio: me.bio,
    },
  });
  const { control } = form;
  const { field: avatarField } = useController({ control, name: 'avatarSource' });
  const bio = useWatch({ control, name: 'bio' });

  async function handleSubmit(values: ProfileFormValues): Promise<void> {
    await dispatch(saveProfile(values));
    navigation.goBack();
  }

  return (
    <FormScreen title="Edit profile" submitLabel="Save profile" form={form} onSubmit={handleSubmit}>
      <AvatarField
        name={me.displayName}
        source={avatarField.value}
        onChange={avatarField.onChange}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField control={control} name="handle" {...HANDLE_FIELD_PROPS} />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        isOptional
        multiline
        placeholder="What you drive, and what you're building"
        hint={`${bio.length} of ${LIMITS.bioLength} characters. Every member can read it.`}
      />
    </FormScreen>
  );
}
