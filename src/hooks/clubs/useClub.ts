import { isAccessError } from '../../services/api/apiError';
import { api, useGetClubQuery, type Club } from '../../services/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { useRefetchOnFocus } from '../useRefetchOnFocus';
import { useServerEvent } from '../useServerEvent';

interface ClubResult {
  /** Undefined while loading, and once the club is deleted or hidden. */
  club: Club | undefined;
  error: unknown;
  refetch(): unknown;
}

/** Loads a club, and reloads it when a request, an approval or the viewer's removal arrives. */
export function useClub(clubId: string): ClubResult {
  const dispatch = useAppDispatch();
  const { currentData: club, error, refetch } = useGetClubQuery({ clubId });
  useRefetchOnFocus(refetch);

  useServerEvent('notification:new', ({ path }) => {
    if (path.startsWith(`clubs/${clubId}`)) {
      dispatch(api.util.invalidateTags(['Clubs']));
    }
  });
  useServerEvent('thread:removed', ({ threadId }) => {
    if (threadId === club?.threadId) {
      dispatch(api.util.invalidateTags(['Clubs', 'Posts']));
    }
  });

  return { club: isAccessError(error) ? undefined : club, error, refetch };
}
