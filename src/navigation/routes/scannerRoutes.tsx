import { ScannerScreen } from '../../screens/scanner/ScannerScreen';
import { Stack } from '../Stack';

export type ScannerParamList = {
  Scanner: { carId: string };
};

export const scannerScreens = <Stack.Screen name="Scanner" component={ScannerScreen} />;
