import { selectActiveCruise } from '../../store/cruise/cruiseSlice';
import { useAppSelector } from '../../store/hooks';
import { useConvoyRoom } from './useConvoyRoom';
import { useCruiseSync } from './useCruiseSync';
import { usePositionSharing } from './usePositionSharing';

/** Runs the user's cruise, whichever screen is open. */
export function useCruiseTracking(): void {
  const activeCruiseId = useAppSelector(state => selectActiveCruise(state)?.id);
  useCruiseSync();
  useConvoyRoom(activeCruiseId);
  usePositionSharing(activeCruiseId);
}
