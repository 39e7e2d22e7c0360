import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { HomeMarker } from '../../components/map/HomeMarker';
import { MapPointField } from '../../components/map/MapPointField';
import { Button, FormScreen, FormTextField, useToast } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import type { RootStackScreenProps } from '../../navigation/types';
import { useUpdateMeMutation } from '../../services/api/generated/endpoints';
import { createNameRule } from '../../services/formRules';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { getUserRegion, HOME_SPAN_DEGREES } from '../../store/userRegion';

const homeCitySchema = z.object({
  homeCity: createNameRule('Name your city.'),
  homeLocation: z.object({ lat: z.number(), lng: z.number() }, 'Pick your city on the map.'),
});

export function HomeCityScreen({ navigation }: RootStackScreenProps<'HomeCity'>) {
  const { store } = useRuntime();
  const { showToast, showError } = useToast();
  const { homeCity, homeLocation } = useAppSelector(selectMe);
  const [initialRegion] = useState(() => getUserRegion(store.getState()));
  const [updateMe] = useUpdateMeMutation();
  const form = useForm<z.output<typeof homeCitySchema>>({
    resolver: zodResolver(homeCitySchema),
    defaultValues: { homeCity: homeCity ?? '', homeLocation: homeLocation ?? undefined },
  });

  function removeHomeCity(): void {
    // Without the reset, leaving would ask about unsaved edits.
    form.reset();
    updateMe({ body: { homeCity: null, homeLocation: null } })
      .unwrap()
      .then(() => {
        showToast('Home city removed');
        navigation.goBack();
      }, showError);
  }

  return (
    <FormScreen
      title="Home city"
      submitLabel="Save"
      form={form}
      onSubmit={async body => {
        await updateMe({ body }).unwrap();
        navigation.goBack();
      }}
    >
      <FormTextField
        control={form.control}
        name="homeCity"
        label="City"
        placeholder="Where you do most of your driving"
        autoCapitalize="words"
        textContentType="addressCity"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="homeLocation"
        render={({ field, fieldState }) => (
          <MapPointField
            label="Area"
            hint="The map opens here when location is off. We keep only the rough area, never an address."
            pickerTitle="Zoom in and tap your city"
            value={field.value}
            initialRegion={initialRegion}
            spanDegrees={HOME_SPAN_DEGREES / 2}
            height={280}
            error={fieldState.error?.message}
            renderMarker={coordinates => <HomeMarker coordinates={coordinates} />}
            onChange={field.onChange}
          />
        )}
      />
      {homeLocation && (
        <Button variant="danger" isCompact label="Remove home city" onPress={removeHomeCity} />
      )}
    </FormScreen>
  );
}
