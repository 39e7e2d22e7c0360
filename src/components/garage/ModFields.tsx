import { parseISO } from 'date-fns';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { LIMITS } from '../../services/api/generated/limits';
import type { modFormSchema } from '../../services/garage/partForms';
import { selectCarMods } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { DEVICE_LOCALE } from '../../utils/locale';
import { ODOMETER_UNITS } from '../../utils/odometer';
import { formatMoney, parsePrice } from '../../utils/price';
import { getInvestedCents } from '../../utils/spending';
import { getCalendarDate } from '../../utils/time';
import { Column, DateField, FormTextField, Row, Text } from '../ui';
import { PartFields } from './PartFields';
import { PhotoField } from './PhotoField';

/** The fields of the mod form. Needs a FormProvider. */
export function ModFields({ carId, modId }: { carId: string; modId: string }) {
  const { control } = useFormContext<z.input<typeof modFormSchema>>();
  const [price, currency, units] = useWatch({ control, name: ['price', 'currency', 'units'] });
  const date = useController({ control, name: 'date' });
  const otherMods = useAppSelector(state => selectCarMods(state, carId)).filter(
    mod => mod.id !== modId,
  );
  const priceCents = parsePrice(price, { currency, locale: DEVICE_LOCALE });
  const newTotal = { cents: getInvestedCents(otherMods, currency) + (priceCents ?? 0), currency };

  return (
    <>
      <PartFields
        priceLabel="Price"
        priceHint={
          priceCents === null
            ? 'Enter 0 if it was free.'
            : `Brings this build to ${formatMoney(newTotal)}`
        }
      />
      <Row gap="md" align="flex-start">
        <Column style={styles.date}>
          <DateField
            label="Installed on"
            mode="date"
            value={parseISO(date.field.value)}
            maximumDate={new Date()}
            error={date.fieldState.error?.message}
            onChange={value => date.field.onChange(getCalendarDate(value))}
          />
        </Column>
        <Column flex>
          <FormTextField
            control={control}
            name="odometer"
            label="Odometer"
            isOptional
            inputMode="numeric"
            trailing={
              <Text variant="caption" color="textMuted">
                {ODOMETER_UNITS[units].symbol}
              </Text>
            }
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        isOptional
        multiline
        placeholder="Part number, shop, torque specs…"
      />
      <PhotoField parentId={modId} maxCount={LIMITS.photosPerMod} />
    </>
  );
}

const styles = StyleSheet.create({ date: { minWidth: '48%' } });
