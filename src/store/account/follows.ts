import { api, type FollowStatus, type Person } from '../../services/api/generated/endpoints';
import { peopleListsApi } from '../../services/api/peopleLists';
import type { AppThunk } from '../store';

/** Shows `status` on the user's cached profile and list rows. Returns a function that undoes it. */
function patchFollowStatus(userId: string, status: FollowStatus): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = peopleListsApi.util;

    function patchPages({ pages }: { pages: { items: Person[] }[] }): void {
      const person = pages.flatMap(page => page.items).find(item => item.id === userId);
      if (person) {
        person.followStatus = status;
      }
    }

    const patches = [
      updateQueryData('getUser', { userId }, profile => {
        profile.followStatus = status;
      }),
      ...selectCachedArgsForQuery(getState(), 'userSearchPages').map(arg =>
        updateQueryData('userSearchPages', arg, patchPages),
      ),
      ...selectCachedArgsForQuery(getState(), 'followPages').map(arg =>
        updateQueryData('followPages', arg, patchPages),
      ),
    ].map(update => dispatch(update));
    return () => patches.forEach(patch => patch.undo());
  };
}

/** Follows or unfollows optimistically. Rejects with an ApiError after the rollback. */
export function toggleFollow({
  id: userId,
  isPrivate,
  followStatus,
}: Person): AppThunk<Promise<void>> {
  return async dispatch => {
    const isFollowing = followStatus !== 'none';
    const newFollowStatus = isPrivate ? 'pending' : 'accepted';
    const undoPatch = dispatch(patchFollowStatus(userId, isFollowing ? 'none' : newFollowStatus));
    const { error } = await (isFollowing
      ? dispatch(api.endpoints.unfollowUser.initiate({ userId }))
      : dispatch(api.endpoints.followUser.initiate({ userId })));
    if (error) {
      undoPatch();
      throw error;
    }
  };
}
