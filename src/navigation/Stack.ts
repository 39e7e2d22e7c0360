import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** A card that rises like a modal. A native modal would cover the app's dialogs and toasts. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
