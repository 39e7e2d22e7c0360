import type { Convoy } from '../../services/cruise/convoy';
import { selectConvoy } from '../../store/cruise/selectConvoy';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../useNow';

const AGE_REFRESH_MS = 2000;

/** Null unless the user's cruise is active. */
export function useConvoy(): Convoy | null {
  const nowMs = useNow(AGE_REFRESH_MS);
  return useAppSelector(state => selectConvoy(state, nowMs));
}
