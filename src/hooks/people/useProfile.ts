import { isAccessError } from '../../services/api/apiError';
import { useGetUserQuery, type Profile } from '../../services/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { refetchActiveQueries } from '../../store/refetchActiveQueries';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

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

  useRefetchOnFocus(refetch);

  function refreshProfile(): Promise<unknown> {
    dispatch(refetchActiveQueries());
    return refetch();
  }

  return { profile: isAccessError(error) ? undefined : currentData, error, refreshProfile };
}
