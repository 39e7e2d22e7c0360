import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import type { z } from 'zod';
import { PartFields } from '../../components/garage/PartFields';
import { FormScreen, FormTextField, IconButton } from '../../components/ui';
import { useDefaultCurrency } from '../../hooks/usePreferences';
import type { RootStackScreenProps } from '../../navigation/types';
import { getPartFormValues, wishItemFormSchema } from '../../services/garage/partForms';
import { deleteGarageRecord, saveGarageRecord } from '../../store/garage/garageEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function WishItemFormScreen({ navigation, route }: RootStackScreenProps<'WishItemForm'>) {
  const { carId, wishItemId } = route.params;
  const dispatch = useAppDispatch();
  const defaultCurrency = useDefaultCurrency();
  const item = useAppSelector(state => state.garage.wishItems[wishItemId ?? '']);
  const form = useForm({
    resolver: zodResolver(wishItemFormSchema),
    defaultValues: getPartFormValues(item, item?.estPriceCents ?? null, defaultCurrency),
  });

  function saveItem(fields: z.output<typeof wishItemFormSchema>): void {
    dispatch(
      saveGarageRecord('wishItems', {
        ...fields,
        id: wishItemId ?? generateId(),
        carId,
        source: item?.source ?? 'user',
        priority: item?.priority ?? 'next',
      }),
    );
    navigation.goBack();
  }

  function deleteItem(id: string): void {
    dispatch(deleteGarageRecord('wishItems', id));
    navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={wishItemId ? 'Edit planned part' : 'Plan a part'}
        submitLabel="Save part"
        form={form}
        onSubmit={saveItem}
        headerActions={
          item && (
            <IconButton
              icon="trash-outline"
              label="Delete part"
              onPress={() => deleteItem(item.id)}
            />
          )
        }
      >
        <PartFields priceLabel="Estimated price" isPriceOptional />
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
