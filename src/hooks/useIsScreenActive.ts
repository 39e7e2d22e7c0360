import { useIsFocused } from '@react-navigation/native';
import { selectIsForeground } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

/** True while the user can see the screen. */
export function useIsScreenActive(): boolean {
  const isForeground = useAppSelector(selectIsForeground);
  return useIsFocused() && isForeground;
}
