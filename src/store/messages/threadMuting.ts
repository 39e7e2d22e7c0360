import { api } from '../../services/api/generated/endpoints';
import type { AppThunk } from '../store';

/** Updates the cached thread at once, and restores it if the request fails. */
export function setThreadMuted(threadId: string, isMuted: boolean): AppThunk<Promise<void>> {
  return async dispatch => {
    const patch = dispatch(
      api.util.updateQueryData('getThread', { threadId }, thread => {
        thread.isMuted = isMuted;
      }),
    );
    try {
      await dispatch(
        api.endpoints.setThreadMuted.initiate({ threadId, body: { isMuted } }),
      ).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
