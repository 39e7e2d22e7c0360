import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import { MapPointField } from '../../components/map/MapPointField';
import { MeetMarker } from '../../components/meets/MeetMarker';
import { MeetScheduleFields } from '../../components/meets/MeetScheduleFields';
import {
  Banner,
  FormOptionCards,
  FormScreen,
  FormTextField,
  type CardOption,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import type { MeetVisibility } from '../../services/api/generated/endpoints';
import { useCreateMeetMutation, useUpdateMeetMutation } from '../../services/meets/meetApi';
import {
  getEditedMeetValues,
  getNewMeetValues,
  getRepeatedMeetValues,
  meetFormSchema,
  type MeetFormOutput,
  type MeetFormValues,
} from '../../services/meets/meetForm';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { STREET_SPAN_DEGREES } from '../../utils/geo';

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
  const { meet, template, region } = route.params;
  const me = useAppSelector(selectMe);
  const [newMeetId] = useState(() => generateId());
  const [createMeet] = useCreateMeetMutation();
  const [updateMeet] = useUpdateMeetMutation();

  function getInitialValues(): Partial<MeetFormValues> {
    if (meet) {
      return getEditedMeetValues(meet);
    }
    return template
      ? getRepeatedMeetValues(template, new Date())
      : getNewMeetValues(me.isPrivate, new Date());
  }

  const form = useForm<MeetFormValues, unknown, MeetFormOutput>({
    resolver: zodResolver(meetFormSchema),
    defaultValues: getInitialValues(),
  });
  const { control } = form;
  const [type, visibility] = form.watch(['type', 'visibility']);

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
        placeholder="Saturday Cars & Coffee"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <MeetScheduleFields control={control} hasDefaultTimes={!meet && !template} />
      <Controller
        control={control}
        name="coordinates"
        render={({ field, fieldState }) => (
          <MapPointField
            label="Place"
            pickerTitle="Tap where people should park"
            value={field.value}
            spanDegrees={STREET_SPAN_DEGREES}
            height={148}
            renderMarker={coordinates => (
              <MeetMarker coordinates={coordinates} type={type} label="Chosen place" />
            )}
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
      {me.isPrivate && visibility === 'public' && (
        <Banner
          icon="eye-outline"
          message="Your profile is private, but everyone will see your name on this meet."
        />
      )}
    </FormScreen>
  );
}
