import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { isAccessError } from '../../services/api/apiError';
import { useGetUserQuery, type Profile } from '../../services/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { refetchActiveQueries } from '../../store/refetchActiveQueries';

interface ProfileState {
  /** Undefined before the first response and after access was lost. */
  profile: Profile | undefined;
  error: unknown;
  /** Also refetches the cars and posts, which their sections load. */
  refreshProfile(): Promise<unknown>;
}

export function useProfile(userId: string): ProfileState {
  const dispatch = useAppDispatch();
  const { currentData, error, refetch } = useGetUserQuery({ userId });

  // The Profile tab stays mounted while other screens change its counts.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  function refreshProfile(): Promise<unknown> {
    dispatch(refetchActiveQueries());
    return refetch();
  }

  return { profile: isAccessError(error) ? undefined : currentData, error, refreshProfile };
}
