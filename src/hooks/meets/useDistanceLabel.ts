import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDistance } from '../../utils/distance';
import { getDistanceMeters, type Coordinates } from '../../utils/geo';
import { useUnits } from '../usePreferences';

const FIX_ACCURACY_METERS = 30;

/** The distance from the phone, or undefined without a fix. Re-renders only when the label changes. */
export function useDistanceLabel(destination: Coordinates): string | undefined {
  const units = useUnits();
  return useAppSelector(state => {
    const fix = selectFix(state);
    if (!fix) {
      return undefined;
    }
    const distanceMeters = getDistanceMeters(fix, destination);
    return distanceMeters < FIX_ACCURACY_METERS
      ? `< ${formatDistance(FIX_ACCURACY_METERS, units)}`
      : formatDistance(distanceMeters, units);
  });
}
