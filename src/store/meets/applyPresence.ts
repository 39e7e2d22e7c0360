import { api } from '../../services/api/generated/endpoints';
import type { ServerEvents } from '../../services/realtime/realtimeClient';
import type { AppThunk } from '../store';

/** Writes a meet's new counts into the cached meet and the map's response. */
export function applyPresence({ meetId, ...counts }: ServerEvents['meet:presence']): AppThunk {
  return (dispatch, getState) => {
    dispatch(api.util.updateQueryData('getMeet', { meetId }, meet => Object.assign(meet, counts)));
    for (const viewport of api.util.selectCachedArgsForQuery(getState(), 'listMeets')) {
      dispatch(
        api.util.updateQueryData('listMeets', viewport, ({ items }) => {
          const meet = items.find(item => item.id === meetId);
          if (meet) {
            Object.assign(meet, counts);
          }
        }),
      );
    }
  };
}
