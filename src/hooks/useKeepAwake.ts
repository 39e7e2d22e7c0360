import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../platform/services';

/** Keeps the display on while the screen is focused. */
export function useKeepAwake(): void {
  const { background } = useServices();
  useFocusEffect(useCallback(() => background.keepScreenAwake(), [background]));
}
