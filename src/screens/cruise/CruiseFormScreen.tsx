import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import { RouteField } from '../../components/cruise/RouteField';
import { FormScreen, FormTextField } from '../../components/ui';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import type { RootStackScreenProps } from '../../navigation/types';
import { useCreateCruiseMutation } from '../../services/api/generated/endpoints';
import { cruiseFormSchema, type CruiseFormValues } from '../../services/cruise/cruiseForms';

export function CruiseFormScreen({ navigation }: RootStackScreenProps<'CruiseForm'>) {
  const [cruiseId] = useState(() => generateId());
  const [createCruise] = useCreateCruiseMutation();
  const form = useForm<CruiseFormValues>({
    resolver: zodResolver(cruiseFormSchema),
    defaultValues: { name: '', route: [] },
  });
  // The route editor opens on the user's position.
  useLocationWatch();

  return (
    <FormScreen
      title="Start a cruise"
      submitLabel="Create cruise"
      form={form}
      onSubmit={async values => {
        await createCruise({ body: { ...values, id: cruiseId } }).unwrap();
        navigation.replace('CruiseDetail', { cruiseId });
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Sunday canyon run"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="route"
        render={({ field, fieldState }) => (
          <RouteField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
