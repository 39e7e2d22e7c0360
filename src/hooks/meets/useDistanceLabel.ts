import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { formatDistance } from '../../utils/distance';
import { getDistanceMeters, type Coordinates } from '../../utils/geo';
import { useUnits } from '../usePreferences';

/** The distance from the phone, or undefined without a fix. Re-renders only when the label changes. */
export function useDistanceLabel(destination: Coordinates): string | undefined {
  const units = useUnits();
  return useAppSelector(state => {
    const fix = selectFix(state);
    return fix ? formatDistance(getDistanceMeters(fix, destination), units) : undefined;
  });
}
