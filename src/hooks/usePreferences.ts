import { useServices } from '../platform/services';
import { useAppSelector } from '../store/hooks';
import type { UnitSystem } from '../utils/distance';

export function useUnits(): UnitSystem {
  const { region } = useServices();
  return (
    useAppSelector(state => state.preferences.units) ??
    (region.usesMetricSystem ? 'metric' : 'imperial')
  );
}

/** The currency that was used last, or else that of the phone's region. */
export function useDefaultCurrency(): string {
  const { region } = useServices();
  return useAppSelector(state => state.preferences.lastCurrency) ?? region.currency;
}
