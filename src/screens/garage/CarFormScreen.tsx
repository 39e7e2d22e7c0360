import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { v4 as generateId } from 'uuid';
import { z } from 'zod';
import { CarImage } from '../../components/garage/CarImage';
import { PaintPicker } from '../../components/garage/PaintPicker';
import { Card, Column, FormChipGroup, FormScreen, FormTextField, Row } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import type { BodyStyle } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { createNameRule, createTextRule } from '../../services/formRules';
import { selectMe } from '../../store/account/accountSlice';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { selectCar } from '../../store/garage/garageSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { BODY_STYLES, PAINTS } from '../../theme/garage';

const YEAR_MESSAGE = 'Enter a year like 2018.';

const schema = z.object({
  year: z
    .string()
    .transform(Number)
    .pipe(
      z.int(YEAR_MESSAGE).min(LIMITS.carMinYear, YEAR_MESSAGE).max(LIMITS.carMaxYear, YEAR_MESSAGE),
    ),
  make: createNameRule('Enter the make.'),
  model: createNameRule('Enter the model.'),
  trim: createTextRule(LIMITS.nameLength).transform(trim => trim || null),
  bodyStyle: z.custom<BodyStyle>(),
  paint: z.string(),
});

export function CarFormScreen({ navigation, route }: RootStackScreenProps<'CarForm'>) {
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const car = useAppSelector(state => selectCar(state, route.params.carId ?? ''));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      year: String(car?.year ?? ''),
      make: car?.make ?? '',
      model: car?.model ?? '',
      trim: car?.trim ?? '',
      bodyStyle: car?.bodyStyle ?? 'coupe',
      paint: car?.paint ?? PAINTS.Blue,
    },
  });
  const { control, setFocus } = form;
  const [bodyStyle, paint] = form.watch(['bodyStyle', 'paint']);

  function saveCar(fields: z.output<typeof schema>): void {
    if (car) {
      dispatch(saveGarageRecord('cars', { ...car, ...fields }));
      navigation.goBack();
    } else {
      const id = generateId();
      dispatch(
        saveGarageRecord('cars', {
          ...fields,
          id,
          ownerId: me.id,
          showsPrices: false,
          photoUrls: [],
          createdAt: new Date().toISOString(),
        }),
      );
      navigation.replace('CarDetail', { carId: id });
    }
  }

  return (
    <FormScreen
      title={car ? 'Edit car' : 'Add car'}
      submitLabel="Save car"
      form={form}
      onSubmit={saveCar}
    >
      <Card>
        <CarImage car={{ bodyStyle, paint }} height={140} />
      </Card>
      <Row gap="md" align="flex-start">
        <Column flex>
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
            control={control}
            name="make"
            label="Make"
            placeholder="Subaru"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('model')}
          />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormTextField
            control={control}
            name="model"
            label="Model"
            placeholder="WRX STI"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('trim')}
          />
        </Column>
        <Column flex>
          <FormTextField
            control={control}
            name="trim"
            label="Trim"
            isOptional
            placeholder="Limited"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Column>
      </Row>
      <FormChipGroup control={control} name="bodyStyle" label="Body style" options={BODY_STYLES} />
      <PaintPicker
        value={paint}
        onChange={value => form.setValue('paint', value, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
