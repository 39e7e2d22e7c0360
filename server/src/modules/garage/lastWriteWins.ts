import { addMinutes, isAfter } from 'date-fns';
import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { runTransaction } from '../../db/transaction.ts';
import { FieldError } from '../../http/errors.ts';
import { lockUser } from '../me/me.queries.ts';
import type { Tombstone } from './garage.schemas.ts';
import { selectTombstone, upsertTombstone } from './tombstones.queries.ts';

const MAX_CLOCK_LEAD_MINUTES = 5;

interface VersionedRecord {
  id: string;
  updatedAt: string;
}

type SelectRecord<Stored> = (
  db: Queryable,
  ownerId: string,
  recordId: string,
) => Promise<Stored | undefined>;

interface Write<Stored> {
  ownerId: string;
  incoming: VersionedRecord | Tombstone;
  selectRecord: SelectRecord<Stored>;
  /** Called only if `incoming` is the newest write. `stored` is undefined for a new or deleted record. */
  apply(transaction: Queryable, stored: Stored | undefined): Promise<Stored | Tombstone>;
}

function getWriteTime(write: VersionedRecord | Tombstone): string {
  return 'deletedAt' in write ? write.deletedAt : write.updatedAt;
}

export function isNewerWrite(
  incoming: VersionedRecord | Tombstone,
  stored: VersionedRecord | Tombstone,
): boolean {
  return getWriteTime(incoming) > getWriteTime(stored);
}

export function assertNotAhead(write: VersionedRecord | Tombstone, now: Date): void {
  if (isAfter(getWriteTime(write), addMinutes(now, MAX_CLOCK_LEAD_MINUTES))) {
    const field = 'deletedAt' in write ? 'deletedAt' : 'updatedAt';
    throw new FieldError(
      field,
      'write_time_in_future',
      `${field} ${getWriteTime(write)} is over ${MAX_CLOCK_LEAD_MINUTES} minutes ahead of ${now.toISOString()}`,
    );
  }
}

/** Applies a write only if it is strictly newer than the stored one. Returns what is stored afterwards. */
export function applyWrite<Stored extends VersionedRecord>(
  { db, clock }: AppContext,
  { ownerId, incoming, selectRecord, apply }: Write<Stored>,
): Promise<Stored | Tombstone> {
  assertNotAhead(incoming, clock.now());
  return runTransaction(db, async transaction => {
    await lockUser(transaction, ownerId);
    const stored = await selectRecord(transaction, ownerId, incoming.id);
    const latest = stored ?? (await selectTombstone(transaction, ownerId, incoming.id));
    if (latest && !isNewerWrite(incoming, latest)) {
      return latest;
    }
    return apply(transaction, stored);
  });
}

interface Deletion<Stored> {
  ownerId: string;
  tombstone: Tombstone;
  selectRecord: SelectRecord<Stored>;
  deleteRecord(db: Queryable, recordId: string): Promise<void>;
}

/** An unknown id gets a tombstone too, because the request that creates the record may arrive later. */
export function applyDeletion<Stored extends VersionedRecord>(
  context: AppContext,
  { ownerId, tombstone, selectRecord, deleteRecord }: Deletion<Stored>,
): Promise<Stored | Tombstone> {
  return applyWrite(context, {
    ownerId,
    incoming: tombstone,
    selectRecord,
    async apply(transaction, stored) {
      if (stored) {
        await deleteRecord(transaction, stored.id);
      }
      await upsertTombstone(transaction, ownerId, tombstone);
      return tombstone;
    },
  });
}
