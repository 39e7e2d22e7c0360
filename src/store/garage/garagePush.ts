import { isTransientError } from '../../services/api/apiError';
import type { Mod, ModBatchResult } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { selectUnblockedEntries, writeQueued, writeRefused } from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { uploadMedia } from '../uploads/uploadMedia';
import { buildOutboxEntry, selectQueuedVersion, settleRecords } from './garageQueue';
import { getServerState, replacedWriteAcknowledged } from './garageSlice';
import {
  getKeptUri,
  isMod,
  isPhoto,
  isTombstone,
  type GarageChange,
  type GarageCollection,
  type GarageVersion,
} from './garageWrite';

const COLLECTION_PATHS: Record<GarageCollection, string> = {
  cars: '/cars',
  mods: '/mods',
  wishItems: '/wish-items',
  photos: '/garage-photos',
};

/** In UTF-16 code units, each of which takes at most three bytes of UTF-8. */
const MAX_BATCH_LENGTH = LIMITS.jsonBodyBytes / 3;

/** False if the record was edited again while `sentVersions` were in flight. */
function isStillQueued(state: RootState, id: string, sentVersions: GarageVersion[]): boolean {
  const queuedVersion = selectQueuedVersion(state, id);
  return queuedVersion !== undefined && sentVersions.includes(queuedVersion);
}

function acknowledgeWrites(
  collection: GarageCollection,
  sentVersions: GarageVersion[],
  storedVersions: GarageVersion[],
): AppThunk {
  return (dispatch, getState) => {
    const serverStates = storedVersions.map(version => getServerState({ collection, version }));
    const isCurrent = (id: string) => isStillQueued(getState(), id, sentVersions);
    for (const serverState of serverStates.filter(({ id }) => !isCurrent(id))) {
      dispatch(replacedWriteAcknowledged(serverState));
    }
    dispatch(settleRecords(serverStates.filter(({ id }) => isCurrent(id))));
  };
}

function pushVersion({ collection, version }: GarageChange): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    const url = `${COLLECTION_PATHS[collection]}/${version.id}`;
    const storedVersion = await http.sendRequest<GarageVersion>(
      isTombstone(version)
        ? { method: 'DELETE', url, params: { deletedAt: version.deletedAt } }
        : { method: 'PUT', url, data: version },
    );
    dispatch(acknowledgeWrites(collection, [version], [storedVersion]));
  };
}

/** The first of a car's queued mods, as many as fit in one request body. */
function selectModBatch(state: RootState, carId: string): Mod[] {
  const batch: Mod[] = [];
  let batchLength = 0;
  for (const { write } of selectUnblockedEntries(state)) {
    if (
      write.kind === 'pushGarageChange' &&
      isMod(write.version) &&
      write.version.carId === carId
    ) {
      batchLength += JSON.stringify(write.version).length;
      if (batchLength > MAX_BATCH_LENGTH) {
        break;
      }
      batch.push(write.version);
    }
  }
  return batch;
}

/** Sends `firstMod` together with the other queued mods of its car. */
function pushMods(firstMod: Mod): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const pushFirstMod = () => dispatch(pushVersion({ collection: 'mods', version: firstMod }));
    const mods = selectModBatch(getState(), firstMod.carId);
    if (mods.length <= 1) {
      return pushFirstMod();
    }

    let result: ModBatchResult;
    try {
      result = await http.sendRequest({
        method: 'PATCH',
        url: `/cars/${firstMod.carId}/mods`,
        data: { mods },
      });
    } catch (error) {
      if (isTransientError(error)) {
        throw error;
      }
      // Any mod can cause the refusal of the whole request, so it must not fail the first one.
      return pushFirstMod();
    }
    dispatch(acknowledgeWrites('mods', mods, result.versions));
    for (const { id, status, error } of result.refusals) {
      if (isStillQueued(getState(), id, mods)) {
        dispatch(writeRefused({ recordId: id, error: { ...error, status } }));
      }
    }
  };
}

/** Uploads a photo's file, then queues the photo again with the url from the server. */
function uploadPhotoFile(photoId: string, keptUri: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { url } = await dispatch(uploadMedia(keptUri));
    const version = selectQueuedVersion(getState(), photoId);
    if (version && isPhoto(version)) {
      dispatch(
        writeQueued(buildOutboxEntry({ collection: 'photos', version: { ...version, url } })),
      );
    }
  };
}

export function pushChange(change: GarageChange): AppThunk<Promise<void>> {
  const keptUri = getKeptUri(change.version);
  if (keptUri) {
    return uploadPhotoFile(change.version.id, keptUri);
  }
  return isMod(change.version) ? pushMods(change.version) : pushVersion(change);
}
