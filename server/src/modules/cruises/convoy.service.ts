import { subSeconds } from 'date-fns';
import type { AppContext } from '../../context.ts';
import { evictNonMembers, getCruiseRoom } from './cruiseRooms.ts';
import type { ConvoySnapshot } from './cruises.schemas.ts';
import { selectPositions, type PositionRow } from './positions.queries.ts';

const SIGNAL_TIMEOUT_SECONDS = 60;

/** `rows` must be in convoy order. */
export function buildSnapshot(cruiseId: string, rows: PositionRow[], now: Date): ConvoySnapshot {
  const signalCutoff = subSeconds(now, SIGNAL_TIMEOUT_SECONDS).toISOString();
  const liveProgress = rows.map(({ lastAt, progressMeters }) =>
    lastAt && lastAt >= signalCutoff ? progressMeters : null,
  );
  const members = rows.map((row, index) => {
    const ownMeters = liveProgress[index] ?? null;
    const aheadMeters = liveProgress[index - 1] ?? null;
    return {
      userId: row.userId,
      role: row.role,
      lastLat: row.lastLat,
      lastLng: row.lastLng,
      lastSpeed: row.lastSpeed,
      lastAt: row.lastAt,
      progressMeters: row.progressMeters,
      gapMeters: ownMeters === null || aheadMeters === null ? null : aheadMeters - ownMeters,
      isOffRoute: row.isOffRoute,
    };
  });
  return { cruiseId, at: now.toISOString(), members };
}

/** Sends each cruise's positions to its members' sockets in this process. */
export async function broadcastSnapshots(
  { db, io, clock }: AppContext,
  cruiseIds: string[],
): Promise<void> {
  const rowsByCruiseId = new Map<string, PositionRow[]>(cruiseIds.map(id => [id, []]));
  for (const row of await selectPositions(db, cruiseIds)) {
    rowsByCruiseId.get(row.cruiseId)?.push(row);
  }
  for (const [cruiseId, rows] of rowsByCruiseId) {
    // The recipients come from the same read as the positions, so a former member gets none.
    evictNonMembers(io, cruiseId, new Set(rows.map(row => row.userId)));
    io.local
      .to(getCruiseRoom(cruiseId))
      // A slow connection skips a snapshot instead of queueing it.
      .volatile.emit('cruise:members', buildSnapshot(cruiseId, rows, clock.now()));
  }
}
