import { addHours } from 'date-fns';
import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { runTransaction } from '../../db/transaction.ts';
import { FieldError, HttpError, NotFoundError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { lockUser } from '../me/me.queries.ts';
import type { Mod, ModBatchResult, Tombstone } from './garage.schemas.ts';
import { assertNotAhead, isNewerWrite } from './lastWriteWins.ts';
import { selectModCount, selectOwnModsById, upsertMods } from './mods.queries.ts';
import { assertBelowLimit, findParentDeletionTime } from './partRules.ts';
import { selectTombstones } from './tombstones.queries.ts';

const MAX_UTC_OFFSET_HOURS = 14;

/** By mod id: what is stored after the write, or why the write was refused. */
type Outcomes = Map<string, Mod | Tombstone | HttpError>;

function assertDateNotInFuture(date: string, now: Date): void {
  const latestDate = addHours(now, MAX_UTC_OFFSET_HOURS).toISOString().slice(0, 10);
  if (date > latestDate) {
    throw new FieldError('date', 'date_in_future', `date ${date} is after ${latestDate}`);
  }
}

async function selectLatestVersions(
  transaction: Queryable,
  ownerId: string,
  mods: Mod[],
): Promise<Map<string, Mod | Tombstone>> {
  const modIds = mods.map(mod => mod.id);
  // A restored mod has both a tombstone and a row. The row comes last, so it wins.
  const versions = [
    ...(await selectTombstones(transaction, ownerId, modIds)),
    ...(await selectOwnModsById(transaction, ownerId, modIds)),
  ];
  return new Map(versions.map(version => [version.id, version]));
}

/** Applies last-write-wins to each of one car's `mods`, in a fixed number of statements. */
function writeMods(
  { db, clock }: AppContext,
  ownerId: string,
  carId: string,
  mods: Mod[],
): Promise<Outcomes> {
  const now = clock.now();
  return runTransaction<Outcomes>(db, async transaction => {
    await lockUser(transaction, ownerId);
    const deletedAt = await findParentDeletionTime(transaction, ownerId, { carId });
    if (deletedAt) {
      return new Map(mods.map(({ id }) => [id, { id, deletedAt }]));
    }

    const latestVersions = await selectLatestVersions(transaction, ownerId, mods);
    const outcomes: Outcomes = new Map(latestVersions);
    const acceptedMods: Mod[] = [];
    let modCount = await selectModCount(transaction, carId);
    for (const mod of mods) {
      const latest = latestVersions.get(mod.id);
      if (latest && !isNewerWrite(mod, latest)) {
        continue;
      }
      try {
        assertNotAhead(mod, now);
        assertDateNotInFuture(mod.date, now);
        if (!latest || 'deletedAt' in latest) {
          assertBelowLimit('mod', modCount, LIMITS.modsPerCar);
          modCount += 1;
        }
        acceptedMods.push(mod);
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        outcomes.set(mod.id, error);
      }
    }
    for (const saved of await upsertMods(transaction, acceptedMods)) {
      outcomes.set(saved.id, saved);
    }
    return outcomes;
  });
}

/** An id without an outcome belongs to another user's mod. */
function getOutcome(outcomes: Outcomes, modId: string): Mod | Tombstone | HttpError {
  return outcomes.get(modId) ?? new NotFoundError('mod', modId);
}

export async function saveMod(
  context: AppContext,
  ownerId: string,
  mod: Mod,
): Promise<Mod | Tombstone> {
  const outcome = getOutcome(await writeMods(context, ownerId, mod.carId, [mod]), mod.id);
  if (outcome instanceof HttpError) {
    throw outcome;
  }
  return outcome;
}

export async function saveModBatch(
  context: AppContext,
  ownerId: string,
  carId: string,
  batch: Omit<Mod, 'carId'>[],
): Promise<ModBatchResult> {
  const mods = batch.map(mod => ({ ...mod, carId }));
  const outcomes = await writeMods(context, ownerId, carId, mods);
  const result: ModBatchResult = { versions: [], refusals: [] };
  for (const { id } of mods) {
    const outcome = getOutcome(outcomes, id);
    if (outcome instanceof HttpError) {
      result.refusals.push({ id, status: outcome.status, error: outcome.toBody() });
    } else {
      result.versions.push(outcome);
    }
  }
  return result;
}
