import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { PartFormValues } from '../../services/garage/partForms';
import { fonts, radius } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { inferModCategory } from '../../utils/modCategory';
import { formatAmount } from '../../utils/price';
import { Button, FormChipGroup, FormTextField } from '../ui';
import { CurrencySheet } from './CurrencySheet';

const CATEGORY_OPTIONS = Object.values(MOD_CATEGORIES);

/** The name, category and price of a mod or a wishlist item. Needs a FormProvider. */
export function PartFields({
  priceLabel,
  priceHint,
  isPriceOptional,
}: {
  priceLabel: string;
  priceHint?: string;
  isPriceOptional?: boolean;
}) {
  const { control, setFocus } = useFormContext<PartFormValues>();
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: name } = useController({ control, name: 'name' });
  const { field: category } = useController({ control, name: 'category' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** The category follows the name until the user chooses another. */
  function changeName(text: string): void {
    if (category.value === inferModCategory(name.value)) {
      category.onChange(inferModCategory(text));
    }
    name.onChange(text);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Cat-back exhaust"
        onChangeText={changeName}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('price')}
      />
      <FormChipGroup
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <FormTextField
        control={control}
        name="price"
        label={priceLabel}
        hint={priceHint}
        isOptional={isPriceOptional}
        placeholder={formatAmount({ cents: 0, currency: currency.value })}
        inputMode="decimal"
        style={styles.price}
        trailing={
          <Button
            variant="neutral"
            isCompact
            icon="chevron-down"
            label={currency.value}
            aria-label={`Currency: ${currency.value}`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.currency}
          />
        }
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        value={currency.value}
        onChange={currency.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  price: { fontFamily: fonts.figure, fontSize: 32 },
  currency: { flexDirection: 'row-reverse', borderRadius: radius.round },
});
