import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** For a screen that stays mounted while its record changes elsewhere. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
}
