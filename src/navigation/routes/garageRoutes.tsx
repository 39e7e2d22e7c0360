import { CarDetailScreen } from '../../screens/garage/CarDetailScreen';
import { CarFormScreen } from '../../screens/garage/CarFormScreen';
import { CarPhotosScreen } from '../../screens/garage/CarPhotosScreen';
import { FailedChangesScreen } from '../../screens/garage/FailedChangesScreen';
import { ModDetailScreen } from '../../screens/garage/ModDetailScreen';
import { ModFormScreen } from '../../screens/garage/ModFormScreen';
import { ModImportScreen } from '../../screens/garage/ModImportScreen';
import { SpendingScreen } from '../../screens/garage/SpendingScreen';
import { WishItemFormScreen } from '../../screens/garage/WishItemFormScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type GarageParamList = {
  CarDetail: { carId: string };
  CarForm: { carId?: string };
  CarPhotos: { carId: string };
  Spending: { carId: string };
  ModDetail: { carId: string; modId: string };
  /** With `wishItemId`, saving moves that item to the log. */
  ModForm: { carId: string; modId?: string; wishItemId?: string };
  ModImport: { carId: string };
  FailedChanges: undefined;
  WishItemForm: { carId: string; wishItemId?: string };
};

export const garageScreens = (
  <>
    <Stack.Screen name="CarDetail" component={CarDetailScreen} />
    <Stack.Screen name="CarPhotos" component={CarPhotosScreen} />
    <Stack.Screen name="Spending" component={SpendingScreen} />
    <Stack.Screen name="ModDetail" component={ModDetailScreen} />
    <Stack.Screen name="ModImport" component={ModImportScreen} />
    <Stack.Screen name="FailedChanges" component={FailedChangesScreen} />
    <Stack.Screen name="CarForm" component={CarFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="ModForm" component={ModFormScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen
      name="WishItemForm"
      component={WishItemFormScreen}
      options={FORM_SCREEN_OPTIONS}
    />
  </>
);
