import type { AppContext } from '../../context.ts';
import { roundCoordinates } from '../../geo.ts';
import type { Page } from '../../http/pagination.ts';
import { assertProfileUnlocked, getProfile, getProfileAccess } from '../people/people.service.ts';
import { selectScore } from './leaderboard.queries.ts';
import { getWeekStart } from './leaderboard.service.ts';
import { selectCollectedModels, selectSpots } from './spots.queries.ts';
import type { Collection, Spot, SpotListQuery } from './spots.schemas.ts';

export async function getCollection(
  context: AppContext,
  viewerId: string,
  ownerId: string,
): Promise<Collection> {
  const { db, clock } = context;
  const profile = await getProfile(context, viewerId, ownerId);
  assertProfileUnlocked(ownerId, profile);
  const { id, handle, displayName, avatarUrl, points } = profile;
  const weeklyScore = await selectScore(db, getWeekStart(clock.now()).toISOString(), ownerId);
  return {
    owner: { id, handle, displayName, avatarUrl },
    points: points ?? 0,
    weeklyRank: weeklyScore.rank,
    models: await selectCollectedModels(db, ownerId),
  };
}

export async function listSpots(
  { db }: AppContext,
  viewerId: string,
  ownerId: string,
  query: SpotListQuery,
): Promise<Page<Spot>> {
  assertProfileUnlocked(ownerId, await getProfileAccess(db, viewerId, ownerId));
  const page = await selectSpots(db, ownerId, query);
  if (viewerId === ownerId) {
    return page;
  }
  return { ...page, items: page.items.map(spot => ({ ...spot, ...roundCoordinates(spot) })) };
}
