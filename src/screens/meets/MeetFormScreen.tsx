import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import { DateTimeField } from '../../components/meets/DateTimeField';
import { PlaceField } from '../../components/meets/PlaceField';
import {
  FormChipGroup,
  FormOptionCards,
  FormScreen,
  FormTextField,
  type CardOption,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import {
  useCreateMeetMutation,
  useUpdateMeetMutation,
  type MeetVisibility,
} from '../../services/api/generated/endpoints';
import {
  getEditedMeetValues,
  getNewMeetValues,
  meetFormSchema,
  type MeetFormOutput,
  type MeetFormValues,
} from '../../services/meets/meetForm';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { MEET_TYPE_OPTIONS } from '../../theme/meetTypes';

const VISIBILITY_OPTIONS: CardOption<MeetVisibility>[] = [
  {
    value: 'public',
    label: 'Public',
    description: "On everyone's map, with your name as host.",
    icon: 'earth',
  },
  {
    value: 'followers',
    label: 'Followers only',
    description: 'Only people who follow you can see it.',
    icon: 'people',
  },
];

export function MeetFormScreen({ navigation, route }: RootStackScreenProps<'MeetForm'>) {
  const { meet, region } = route.params;
  const me = useAppSelector(selectMe);
  const [newMeetId] = useState(() => generateId());
  const [createMeet] = useCreateMeetMutation();
  const [updateMeet] = useUpdateMeetMutation();
  const form = useForm<MeetFormValues, unknown, MeetFormOutput>({
    resolver: zodResolver(meetFormSchema),
    defaultValues: meet ? getEditedMeetValues(meet) : getNewMeetValues(me.isPrivate, new Date()),
  });
  const { control } = form;
  const type = form.watch('type');

  return (
    <FormScreen
      title={meet ? 'Edit meet' : 'Host a meet'}
      submitLabel={meet ? 'Save changes' : 'Create meet'}
      form={form}
      onSubmit={async body => {
        if (meet) {
          await updateMeet({ meetId: meet.id, body }).unwrap();
          navigation.goBack();
        } else {
          await createMeet({ body: { ...body, id: newMeetId } }).unwrap();
          navigation.replace('MeetDetail', { meetId: newMeetId });
        }
      }}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Sunday Cars & Coffee"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormChipGroup control={control} name="type" label="Type" options={MEET_TYPE_OPTIONS} />
      <Controller
        control={control}
        name="coordinates"
        render={({ field, fieldState }) => (
          <PlaceField
            value={field.value}
            type={type}
            initialRegion={region}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="placeName"
        label="Place name"
        placeholder="Museum Campus, south lot"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="startAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="Start"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="endAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="End"
            hint="Times are local to the place."
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        isOptional
        multiline
        placeholder="Who it's for, where to park, house rules…"
      />
      <FormOptionCards
        control={control}
        name="visibility"
        label="Who can see it?"
        options={VISIBILITY_OPTIONS}
      />
    </FormScreen>
  );
}
