import type { Queryable } from '../../db/pool.ts';
import {
  selectActiveMembers,
  selectRoutes,
  updatePositions,
  type ReceivedPosition,
} from './positions.queries.ts';
import { buildRouteSegments, getRouteProgress, type RouteSegment } from './routeProgress.ts';

const MAX_CACHED_ROUTE_COUNT = 2500;

/** Collects each user's latest position, so that all of them are written in one statement. */
export class PositionBuffer {
  private positionsByUserId = new Map<string, ReceivedPosition>();
  /** A route never changes, so an entry needs no invalidation. */
  private readonly segmentsByCruiseId = new Map<string, RouteSegment[]>();

  constructor(private readonly db: Queryable) {}

  addPosition(position: ReceivedPosition): void {
    this.positionsByUserId.set(position.userId, position);
  }

  /** Writes the positions with their progress, and drops any whose sender is not in that active cruise. */
  async flushPositions(): Promise<void> {
    const positions = this.positionsByUserId;
    if (positions.size === 0) {
      return;
    }
    this.positionsByUserId = new Map();

    const members = await selectActiveMembers(this.db, [...positions.keys()]);
    await this.cacheRoutes(members.map(member => member.cruiseId));
    const updates = members.flatMap(({ cruiseId, userId, referenceMeters }) => {
      const position = positions.get(userId);
      const segments = this.segmentsByCruiseId.get(cruiseId);
      return segments && position?.cruiseId === cruiseId
        ? { ...position, ...getRouteProgress(segments, position, referenceMeters) }
        : [];
    });
    await updatePositions(this.db, updates);
  }

  private async cacheRoutes(cruiseIds: string[]): Promise<void> {
    if (this.segmentsByCruiseId.size > MAX_CACHED_ROUTE_COUNT) {
      this.segmentsByCruiseId.clear();
    }
    const missingIds = cruiseIds.filter(id => !this.segmentsByCruiseId.has(id));
    if (missingIds.length > 0) {
      for (const { id, route } of await selectRoutes(this.db, missingIds)) {
        this.segmentsByCruiseId.set(id, buildRouteSegments(route));
      }
    }
  }
}
