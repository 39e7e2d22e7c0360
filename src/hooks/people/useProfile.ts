import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { PagedQuery } from '../../components/ui';
import { isAccessError } from '../../services/api/apiError';
import {
  useGetUserQuery,
  type CarSummary,
  type Profile,
} from '../../services/api/generated/endpoints';
import { useProfileCarPagesInfiniteQuery } from '../../services/api/peopleLists';

interface ProfileState {
  /** Undefined before the first response and after access was lost. */
  profile: Profile | undefined;
  error: unknown;
  carsQuery: PagedQuery<CarSummary>;
  refreshProfile(): Promise<unknown>;
}

export function useProfile(userId: string): ProfileState {
  const { currentData, error, refetch: refetchUser } = useGetUserQuery({ userId });
  const carsQuery = useProfileCarPagesInfiniteQuery({ userId });
  const { refetch: refetchCars } = carsQuery;

  // The Profile tab stays mounted while other screens change its cars, meets and points.
  useFocusEffect(
    useCallback(() => {
      refetchUser();
      refetchCars();
    }, [refetchUser, refetchCars]),
  );

  function refreshProfile(): Promise<unknown> {
    return Promise.all([refetchUser(), refetchCars()]);
  }

  return {
    profile: isAccessError(error) ? undefined : currentData,
    error,
    carsQuery,
    refreshProfile,
  };
}
