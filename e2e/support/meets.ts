import { addHours, addMinutes, startOfHour } from 'date-fns';
import type { Meet } from '../../src/services/api/generated/endpoints';
import type { Account } from './accounts';

/** Creates a meet that is live unless `overrides` gives other times, away from the seeded ones. */
export async function createMeet(host: Account, overrides: Partial<Meet> = {}): Promise<Meet> {
  const now = new Date();
  const input = {
    title: 'Test meet',
    type: 'coffee',
    lat: 43.04,
    lng: -87.91,
    placeName: 'North lot',
    startAt: addMinutes(now, -60),
    endAt: addMinutes(now, 120),
  };
  return (await host.api.post('/meets', { ...input, ...overrides })).data;
}

export function getUpcomingTimes(): Pick<Meet, 'startAt' | 'endAt'> {
  const start = addHours(startOfHour(new Date()), 50);
  return { startAt: start.toISOString(), endAt: addHours(start, 3).toISOString() };
}
