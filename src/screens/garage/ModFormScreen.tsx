import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import type { z } from 'zod';
import { ModFields } from '../../components/garage/ModFields';
import { FormScreen, useToast } from '../../components/ui';
import { useDefaultCurrency, useUnits } from '../../hooks/usePreferences';
import type { RootStackScreenProps } from '../../navigation/types';
import { useServices } from '../../platform/services';
import {
  getPartFormValues,
  modFormSchema,
  NO_PHOTO_CHANGES,
} from '../../services/garage/partForms';
import {
  getInstalledModId,
  installWishItem,
  saveGarageRecord,
} from '../../store/garage/garageEdits';
import { applyPhotoChanges } from '../../store/garage/photoEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { convertOdometer } from '../../utils/odometer';
import { getCalendarDate } from '../../utils/time';

export function ModFormScreen({ navigation, route }: RootStackScreenProps<'ModForm'>) {
  const { carId, modId: editedModId, wishItemId } = route.params;
  const [modId] = useState(
    () => editedModId ?? (wishItemId ? getInstalledModId(wishItemId) : generateId()),
  );
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const units = useUnits();
  const defaultCurrency = useDefaultCurrency();
  const mod = useAppSelector(state => state.garage.mods[modId]);
  const wishItem = useAppSelector(state => state.garage.wishItems[wishItemId ?? '']);
  const odometerMeters = mod?.odometerMeters ?? null;
  const form = useForm({
    resolver: zodResolver(modFormSchema),
    defaultValues: {
      ...getPartFormValues(
        mod ?? wishItem,
        mod?.priceCents ?? wishItem?.estPriceCents ?? null,
        defaultCurrency,
      ),
      date: mod?.date ?? getCalendarDate(new Date()),
      odometer: odometerMeters === null ? '' : String(convertOdometer(odometerMeters, units)),
      units,
      photoChanges: NO_PHOTO_CHANGES,
    },
  });
  const newModTitle = wishItemId ? 'Mark installed' : 'Add mod';

  async function saveMod({
    photoChanges,
    ...fields
  }: z.output<typeof modFormSchema>): Promise<void> {
    dispatch(
      wishItemId
        ? installWishItem(wishItemId, { ...fields, carId })
        : saveGarageRecord('mods', { ...fields, carId, id: modId }),
    );
    await dispatch(applyPhotoChanges({ carId, modId }, photoChanges));
    dispatch(preferencesChanged({ lastCurrency: fields.currency }));
    if (!editedModId) {
      haptics.playPattern('success');
      showToast('Added to the log.', {
        label: 'View',
        onPress: () => navigation.navigate('ModDetail', { carId, modId }),
      });
    }
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={editedModId ? 'Edit mod' : newModTitle}
        submitLabel="Save mod"
        form={form}
        onSubmit={saveMod}
      >
        <ModFields carId={carId} modId={modId} />
      </FormScreen>
    </FormProvider>
  );
}
