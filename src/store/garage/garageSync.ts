import { isTransientError, serializeApiError } from '../../services/api/apiError';
import type { Garage } from '../../services/api/generated/endpoints';
import { selectIsOnline } from '../deviceSlice';
import { selectOutboxEntry, writeQueued } from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { pushChange } from './garagePush';
import { removeOrphans } from './garageQueue';
import { garagePulled, pullErrorChanged } from './garageSlice';
import { GARAGE_QUEUE, type GarageWrite } from './garageWrite';

const PULL_ID = 'garage-pull';

export function requestGaragePull(): AppThunk {
  return dispatch => {
    dispatch(pullErrorChanged(null));
    dispatch(
      writeQueued({
        recordId: PULL_ID,
        queue: GARAGE_QUEUE,
        dependencyIds: [],
        write: { kind: 'pullGarage' },
      }),
    );
  };
}

/** True from a request for a pull until its first attempt has ended. */
export function selectIsPulling(state: RootState): boolean {
  return (
    selectIsOnline(state) &&
    !state.garage.pullError &&
    selectOutboxEntry(state, PULL_ID) !== undefined
  );
}

function pullGarage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    dispatch(garagePulled(await http.sendRequest<Garage>({ url: '/me/garage' })));
    dispatch(removeOrphans());
  };
}

export function sendGarageWrite(write: GarageWrite): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(write.kind === 'pullGarage' ? pullGarage() : pushChange(write));
    } catch (error) {
      // A push that will be retried also holds back the pull behind it.
      if (write.kind === 'pullGarage' || isTransientError(error)) {
        dispatch(pullErrorChanged(serializeApiError(error)));
      }
      throw error;
    }
  };
}
