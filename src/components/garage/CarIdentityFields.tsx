import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import type { CarFormValues } from '../../services/garage/carForm';
import { suggestMakes } from '../../services/garage/carMakes';
import { spacing } from '../../theme';
import { Chip, Column, FormTextField, Row } from '../ui';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
} as const;

/** A car's year, make, model and trim. Needs a FormProvider. */
export function CarIdentityFields() {
  const { control, setFocus, setValue } = useFormContext<CarFormValues>();
  const suggestions = suggestMakes(useWatch({ control, name: 'make' }));

  function selectMake(make: string): void {
    setValue('make', make, { shouldDirty: true, shouldValidate: true });
    setFocus('model');
  }

  return (
    <>
      <Column gap="xs">
        <Row gap="md" align="flex-start">
          <Column style={styles.year}>
            <FormTextField
              control={control}
              name="year"
              label="Year"
              placeholder="2018"
              inputMode="numeric"
              maxLength={4}
              returnKeyType="next"
              onSubmitEditing={() => setFocus('make')}
            />
          </Column>
          <Column flex>
            <FormTextField
              {...NAME_INPUT_PROPS}
              control={control}
              name="make"
              label="Make"
              placeholder="Subaru"
              onSubmitEditing={() => setFocus('model')}
            />
          </Column>
        </Row>
        {suggestions.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.suggestions}
          >
            <Row gap="sm" paddingHorizontal="lg">
              {suggestions.map(make => (
                <Chip key={make} label={make} onPress={() => selectMake(make)} />
              ))}
            </Row>
          </ScrollView>
        )}
      </Column>
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="model"
            label="Model"
            placeholder="WRX STI"
            onSubmitEditing={() => setFocus('trim')}
          />
        </Column>
        <Column flex>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="trim"
            label="Trim"
            isOptional
            placeholder="Limited"
            returnKeyType="done"
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  year: { width: 104 },
  suggestions: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
});
