import { randomUUID } from 'node:crypto';
import type {
  Leaderboard,
  LeaderboardPeriod,
  Spot,
  SpotInput,
} from '../../src/modules/spots/spots.schemas.ts';
import type { TestClient } from './clients.ts';
import { uploadImage } from './media.ts';

export const SPOT_COORDINATES = { lat: 41.912345, lng: -87.634567 };

export const CARS_BY_RARITY = {
  uncommon: { catalogModelId: 'honda-s2000', year: 2004 },
  rare: { catalogModelId: 'bmw-1m', year: 2011 },
  epic: { catalogModelId: 'lamborghini-huracan', year: 2020 },
  legendary: { catalogModelId: 'ferrari-f40', year: 1990 },
};

/** A legendary spot with a newly uploaded photo. */
export async function buildSpotInput(
  user: TestClient,
  overrides: Partial<SpotInput> = {},
): Promise<SpotInput> {
  return {
    id: randomUUID(),
    photoUrl: await uploadImage(user),
    ...CARS_BY_RARITY.legendary,
    ...SPOT_COORDINATES,
    ...overrides,
  };
}

export async function createSpot(user: TestClient, overrides?: Partial<SpotInput>): Promise<Spot> {
  return (await user.post('/spots', await buildSpotInput(user, overrides)).expect(201)).body;
}

export async function getLeaderboard(
  user: TestClient,
  period: LeaderboardPeriod,
): Promise<Leaderboard> {
  return (await user.get('/leaderboard', { period }).expect(200)).body;
}

export async function getPoints(user: TestClient): Promise<number> {
  return (await user.get('/me').expect(200)).body.points;
}
