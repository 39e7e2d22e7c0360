import { CarDetailScreen } from '../../screens/garage/CarDetailScreen';
import { CarFormScreen } from '../../screens/garage/CarFormScreen';
import { ModFormScreen } from '../../screens/garage/ModFormScreen';
import { WishItemFormScreen } from '../../screens/garage/WishItemFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type GarageParamList = {
  CarDetail: { carId: string };
  CarForm: { carId?: string };
  ModForm: { carId: string; modId?: string };
  WishItemForm: { carId: string; wishItemId?: string };
};

export const garageScreens = (
  <>
    <Stack.Screen name="CarDetail" component={CarDetailScreen} />
    <Stack.Screen name="CarForm" component={CarFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="ModForm" component={ModFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen
      name="WishItemForm"
      component={WishItemFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
