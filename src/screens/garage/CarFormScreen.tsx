import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import type { z } from 'zod';
import { BodyStylePicker } from '../../components/garage/BodyStylePicker';
import { CarIdentityFields } from '../../components/garage/CarIdentityFields';
import { CarImage } from '../../components/garage/CarImage';
import { PaintPicker } from '../../components/garage/PaintPicker';
import { PhotoField } from '../../components/garage/PhotoField';
import { PriceVisibilitySwitch } from '../../components/garage/PriceVisibilitySwitch';
import { Card, FormScreen } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/generated/limits';
import { carFormSchema } from '../../services/garage/carForm';
import { NO_PHOTO_CHANGES } from '../../services/garage/partForms';
import { selectMe } from '../../store/account/accountSlice';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { selectCar } from '../../store/garage/garageSelectors';
import { applyPhotoChanges } from '../../store/garage/photoEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PAINTS } from '../../theme/garage';

const AS_EDIT = { shouldDirty: true };

export function CarFormScreen({ navigation, route }: RootStackScreenProps<'CarForm'>) {
  const isNew = !route.params.carId;
  const [carId] = useState(() => route.params.carId ?? generateId());
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const car = useAppSelector(state => selectCar(state, carId));
  const form = useForm({
    resolver: zodResolver(carFormSchema),
    defaultValues: {
      year: String(car?.year ?? ''),
      make: car?.make ?? '',
      model: car?.model ?? '',
      trim: car?.trim ?? '',
      bodyStyle: car?.bodyStyle ?? 'coupe',
      paint: car?.paint ?? PAINTS.Blue,
      showsPrices: car?.showsPrices ?? false,
      photoChanges: NO_PHOTO_CHANGES,
    },
  });
  const [bodyStyle, paint, showsPrices] = form.watch(['bodyStyle', 'paint', 'showsPrices']);

  async function saveCar({
    photoChanges,
    ...fields
  }: z.output<typeof carFormSchema>): Promise<void> {
    const identity = car ?? {
      id: carId,
      ownerId: me.id,
      photoUrls: [],
      createdAt: new Date().toISOString(),
    };
    dispatch(saveGarageRecord('cars', { ...identity, ...fields }));
    await dispatch(applyPhotoChanges({ carId, modId: null }, photoChanges));
    if (isNew) {
      navigation.replace('CarDetail', { carId });
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={isNew ? 'Add car' : 'Edit car'}
        submitLabel="Save car"
        form={form}
        onSubmit={saveCar}
      >
        <Card>
          <CarImage car={{ bodyStyle, paint }} height={130} />
        </Card>
        <CarIdentityFields />
        <BodyStylePicker
          value={bodyStyle}
          paint={paint}
          onChange={value => form.setValue('bodyStyle', value, AS_EDIT)}
        />
        <PaintPicker value={paint} onChange={value => form.setValue('paint', value, AS_EDIT)} />
        <PriceVisibilitySwitch
          value={showsPrices}
          onChange={value => form.setValue('showsPrices', value, AS_EDIT)}
        />
        <PhotoField parentId={carId} maxCount={LIMITS.photosPerCar} />
      </FormScreen>
    </FormProvider>
  );
}
