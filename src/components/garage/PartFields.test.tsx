import { screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { getPartFormValues } from '../../services/garage/partForms';
import { PartFields } from './PartFields';

function NewPartForm() {
  const form = useForm({ defaultValues: getPartFormValues(undefined, null, 'USD') });
  return (
    <FormProvider {...form}>
      <PartFields priceLabel="Price" />
    </FormProvider>
  );
}

it.each([
  ['Coilovers', 'Suspension'],
  ['Suede steering wheel', 'Interior'],
  ['Sticker', 'Other'],
])('selects a category from the name %j', async (name, expectedCategory) => {
  const { user } = await renderScreen(NewPartForm, createTestRuntime());

  await user.paste(screen.getByLabelText('Name'), name);

  expect(screen.getByRole('radio', { name: expectedCategory })).toBeChecked();
});

it('keeps a category that the user chose', async () => {
  const { user } = await renderScreen(NewPartForm, createTestRuntime());
  await user.press(screen.getByRole('radio', { name: 'Engine' }));

  await user.paste(screen.getByLabelText('Name'), 'Valve springs');

  expect(screen.getByRole('radio', { name: 'Engine' })).toBeChecked();
});
