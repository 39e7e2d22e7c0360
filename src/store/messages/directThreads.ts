import { api } from '../../services/api/generated/endpoints';
import type { AppThunk } from '../store';
import { selectListedThreads } from './messageSelectors';

/** Returns the id of the direct thread with a user. It needs no connection if the thread is listed. */
export function resolveDirectThreadId(userId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const thread =
      selectListedThreads(getState()).find(({ otherUser }) => otherUser?.id === userId) ??
      (await dispatch(
        api.endpoints.createThread.initiate({ body: { kind: 'dm', memberIds: [userId] } }),
      ).unwrap());
    return thread.id;
  };
}
