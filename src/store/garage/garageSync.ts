import type { Garage } from '../../services/api/generated/endpoints';
import { selectOutboxEntry, writeQueued } from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { garageChanged, garagePulled } from './garageSlice';
import {
  isTombstone,
  type GarageChange,
  type GarageCollection,
  type GarageWrite,
} from './garageWrite';

export const GARAGE_QUEUE = 'garage';

const PULL_ID = 'garage-pull';
const COLLECTION_PATHS: Record<GarageCollection, string> = {
  cars: '/cars',
  mods: '/mods',
  wishItems: '/wish-items',
};

export function requestGaragePull(): AppThunk {
  return dispatch => {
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

export function selectIsPullQueued(state: RootState): boolean {
  return selectOutboxEntry(state, PULL_ID) !== undefined;
}

export function sendGarageWrite(write: GarageWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    if (write.kind === 'pullGarage') {
      const garage = await http.sendRequest<Garage>({ url: '/me/garage' });
      dispatch(garagePulled({ garage, queuedIds: getState().outbox.ids }));
      return;
    }

    const { collection, version } = write;
    const url = `${COLLECTION_PATHS[collection]}/${version.id}`;
    const storedVersion = await http.sendRequest<GarageChange['version']>(
      isTombstone(version)
        ? { method: 'DELETE', url, params: { deletedAt: version.deletedAt } }
        : { method: 'PUT', url, data: version },
    );
    if (selectOutboxEntry(getState(), version.id)?.write === write) {
      dispatch(garageChanged({ collection, version: storedVersion }));
    }
  };
}
