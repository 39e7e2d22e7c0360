import { v5 as deriveId } from 'uuid';
import type { Mod, WishItem } from '../../services/api/generated/endpoints';
import { writeReleased } from '../outbox/outboxSlice';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { getNextWriteTime, queueChanges, selectQueuedVersion } from './garageQueue';
import type { GarageChange, GarageCollection, GarageRecord, GarageRecords } from './garageWrite';

/** Longer than the toast that offers Undo. */
const UNDO_TIMEOUT_MS = 7000;
const INSTALLED_MOD_NAMESPACE = '6f1c2f0e-5b0a-4c57-9d53-0c8a3e7b41d2';

type RecordFields<Collection extends GarageCollection> = Omit<
  GarageRecords[Collection],
  'updatedAt'
>;

/** Creates or replaces records on the phone, and queues them for the server. */
export function saveGarageRecords<Collection extends GarageCollection>(
  collection: Collection,
  records: RecordFields<Collection>[],
): AppThunk {
  return (dispatch, getState) => {
    const changes = records.map(fields => {
      const updatedAt = getNextWriteTime(getState(), collection, fields.id);
      return {
        collection,
        version: { ...fields, updatedAt } as GarageRecords[Collection] & GarageRecord,
      };
    });
    dispatch(queueChanges(changes));
  };
}

export function saveGarageRecord<Collection extends GarageCollection>(
  collection: Collection,
  fields: RecordFields<Collection>,
): AppThunk {
  return saveGarageRecords(collection, [fields]);
}

function buildDeletion(state: RootState, collection: GarageCollection, id: string): GarageChange {
  return { collection, version: { id, deletedAt: getNextWriteTime(state, collection, id) } };
}

export function deleteGarageRecord(collection: GarageCollection, id: string): AppThunk {
  return (dispatch, getState) =>
    dispatch(queueChanges([buildDeletion(getState(), collection, id)]));
}

/**
 * Deletes a record, and returns a function that restores it. The server deletes photo files with
 * their record, so the deletion is sent only when it can no longer be undone.
 */
export function deleteWithUndo<Collection extends GarageCollection>(
  collection: Collection,
  record: GarageRecords[Collection],
): AppThunk<() => void> {
  return (dispatch, getState) => {
    const deletion = buildDeletion(getState(), collection, record.id);
    dispatch(queueChanges([deletion], { isHeld: true }));
    setTimeout(() => {
      if (selectQueuedVersion(getState(), record.id) === deletion.version) {
        dispatch(writeReleased(record.id));
      }
    }, UNDO_TIMEOUT_MS);
    return () => dispatch(saveGarageRecord(collection, record));
  };
}

export function addWishItem(item: Omit<WishItem, 'notes' | 'priority' | 'updatedAt'>): AppThunk {
  const { id, carId, name, category, estPriceCents, currency, source } = item;
  return saveGarageRecord('wishItems', {
    id,
    carId,
    name,
    category,
    estPriceCents,
    currency,
    source,
    notes: null,
    priority: 'next',
  });
}

/** Derived from the item's id, so that two phones that install one item create the same mod. */
export function getInstalledModId(wishItemId: string): string {
  return deriveId(wishItemId, INSTALLED_MOD_NAMESPACE);
}

/** Moves a wishlist item to the log. The server keeps the item until it has stored the mod. */
export function installWishItem(
  wishItemId: string,
  fields: Omit<Mod, 'id' | 'updatedAt'>,
): AppThunk {
  return (dispatch, getState) => {
    const modId = getInstalledModId(wishItemId);
    dispatch(saveGarageRecord('mods', { ...fields, id: modId }));
    dispatch(
      queueChanges([buildDeletion(getState(), 'wishItems', wishItemId)], {
        dependencyIds: [modId],
      }),
    );
  };
}
