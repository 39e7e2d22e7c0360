import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import type { z } from 'zod';
import { PartFields } from '../../components/garage/PartFields';
import { FormChipGroup, FormScreen, FormTextField } from '../../components/ui';
import { useDefaultCurrency } from '../../hooks/usePreferences';
import type { RootStackScreenProps } from '../../navigation/types';
import { getPartFormValues, wishItemFormSchema } from '../../services/garage/partForms';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { WISH_PRIORITIES } from '../../theme/garage';

export function WishItemFormScreen({ navigation, route }: RootStackScreenProps<'WishItemForm'>) {
  const { carId, wishItemId } = route.params;
  const [id] = useState(() => wishItemId ?? generateId());
  const dispatch = useAppDispatch();
  const defaultCurrency = useDefaultCurrency();
  const item = useAppSelector(state => state.garage.wishItems[id]);
  const form = useForm({
    resolver: zodResolver(wishItemFormSchema),
    defaultValues: {
      ...getPartFormValues(item, item?.estPriceCents ?? null, defaultCurrency),
      priority: item?.priority ?? 'next',
    },
  });

  function saveItem(fields: z.output<typeof wishItemFormSchema>): void {
    dispatch(
      saveGarageRecord('wishItems', { ...fields, id, carId, source: item?.source ?? 'user' }),
    );
    dispatch(preferencesChanged({ lastCurrency: fields.currency }));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={wishItemId ? 'Edit planned part' : 'Plan a part'}
        submitLabel="Save part"
        form={form}
        onSubmit={saveItem}
      >
        <PartFields priceLabel="Estimated price" isPriceOptional />
        <FormChipGroup
          control={form.control}
          name="priority"
          label="When"
          options={WISH_PRIORITIES}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="Where to buy it, sizes, what it needs…"
        />
      </FormScreen>
    </FormProvider>
  );
}
