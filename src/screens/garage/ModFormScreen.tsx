import { zodResolver } from '@hookform/resolvers/zod';
import { parseISO } from 'date-fns';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import type { z } from 'zod';
import { PartFields } from '../../components/garage/PartFields';
import { DateField, FormScreen, FormTextField, IconButton } from '../../components/ui';
import { useDefaultCurrency } from '../../hooks/usePreferences';
import type { RootStackScreenProps } from '../../navigation/types';
import { getPartFormValues, modFormSchema } from '../../services/garage/partForms';
import { deleteGarageRecord, saveGarageRecord } from '../../store/garage/garageEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { getCalendarDate } from '../../utils/time';

export function ModFormScreen({ navigation, route }: RootStackScreenProps<'ModForm'>) {
  const { carId, modId } = route.params;
  const dispatch = useAppDispatch();
  const defaultCurrency = useDefaultCurrency();
  const mod = useAppSelector(state => state.garage.mods[modId ?? '']);
  const form = useForm({
    resolver: zodResolver(modFormSchema),
    defaultValues: {
      ...getPartFormValues(mod, mod?.priceCents ?? null, defaultCurrency),
      date: mod?.date ?? getCalendarDate(new Date()),
    },
  });

  function saveMod(fields: z.output<typeof modFormSchema>): void {
    dispatch(
      saveGarageRecord('mods', {
        ...fields,
        id: modId ?? generateId(),
        carId,
        odometerMeters: mod?.odometerMeters ?? null,
      }),
    );
    dispatch(preferencesChanged({ lastCurrency: fields.currency }));
    navigation.goBack();
  }

  function deleteMod(id: string): void {
    dispatch(deleteGarageRecord('mods', id));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={modId ? 'Edit mod' : 'Add mod'}
        submitLabel="Save mod"
        form={form}
        onSubmit={saveMod}
        headerActions={
          mod && (
            <IconButton icon="trash-outline" label="Delete mod" onPress={() => deleteMod(mod.id)} />
          )
        }
      >
        <PartFields priceLabel="Price" />
        <Controller
          control={form.control}
          name="date"
          render={({ field, fieldState }) => (
            <DateField
              label="Installed on"
              mode="date"
              value={parseISO(field.value)}
              maximumDate={new Date()}
              error={fieldState.error?.message}
              onChange={date => field.onChange(getCalendarDate(date))}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="Part number, shop, torque specs…"
        />
      </FormScreen>
    </FormProvider>
  );
}
