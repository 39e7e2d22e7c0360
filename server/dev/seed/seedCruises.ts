import { addMinutes, subDays } from 'date-fns';
import {
  insertCruise,
  updateCruiseToActive,
  updateCruiseToEnded,
  updateRoles,
} from '../../src/modules/cruises/cruises.queries.ts';
import { generateInviteCode } from '../../src/modules/cruises/cruises.service.ts';
import { upsertMember } from '../../src/modules/cruises/members.queries.ts';
import { getRouteLengthMeters } from '../../src/modules/cruises/routeProgress.ts';
import { getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';

interface SeedCruise {
  name: string;
  ageDays: number;
  startHourUtc: number;
  durationMinutes: number;
  /** The lead is first and the sweep last. */
  handles: string[];
  points: [lat: number, lng: number][];
}

const PAST_CRUISES: SeedCruise[] = [
  {
    name: 'Sunrise on the Drive',
    ageDays: 6,
    startHourUtc: 13,
    durationMinutes: 42,
    handles: ['maya_964', 'alex_sti', 'apex_jo', 'priya_m2', 'hana_rx7', 'diego_s2k', 'ben_giulia'],
    points: [
      [41.7935, -87.5815],
      [41.8235, -87.6005],
      [41.8555, -87.6155],
      [41.8925, -87.6135],
      [41.9025, -87.6235],
      [41.9265, -87.6305],
      [41.9615, -87.6455],
    ],
  },
  {
    name: 'Boulevard Loop',
    ageDays: 15,
    startHourUtc: 16,
    durationMinutes: 85,
    handles: ['alex_sti', 'sam_gti', 'lena_evo', 'theo_wagon'],
    points: [
      [41.8785, -87.6245],
      [41.9105, -87.6315],
      [41.9315, -87.6875],
      [41.9285, -87.7068],
      [41.8995, -87.7025],
      [41.8845, -87.7175],
      [41.8625, -87.7195],
      [41.8595, -87.6995],
      [41.8375, -87.6845],
      [41.8385, -87.6235],
      [41.8785, -87.6245],
    ],
  },
  {
    name: 'Midnight Taco Run',
    ageDays: 33,
    startHourUtc: 5,
    durationMinutes: 34,
    handles: ['kenji_86', 'zoe_supra', 'sam_gti', 'tess_type_r', 'alex_sti'],
    points: [
      [41.9395, -87.7075],
      [41.9105, -87.6775],
      [41.8915, -87.6475],
      [41.8675, -87.6465],
      [41.8665, -87.6855],
      [41.8445, -87.6855],
      [41.8442, -87.7145],
    ],
  },
];

async function seedCruise({ db, now }: SeedContext, cruise: SeedCruise): Promise<void> {
  const id = getSeedId(`cruise ${cruise.name}`);
  const route = cruise.points.map(([lat, lng]) => ({ lat, lng }));
  const userIds = cruise.handles.map(getSeedUserId);
  const roles = { leadId: userIds[0]!, sweepId: userIds.at(-1)! };
  const startedAt = subDays(now, cruise.ageDays);
  startedAt.setUTCHours(cruise.startHourUtc, 0, 0, 0);
  const endedAt = addMinutes(startedAt, cruise.durationMinutes);

  await insertCruise(db, {
    id,
    name: cruise.name,
    inviteCode: generateInviteCode(),
    route,
    lengthMeters: getRouteLengthMeters(route),
    leadId: roles.leadId,
    expiresAt: endedAt.toISOString(),
  });
  for (const userId of userIds) {
    await upsertMember(db, { cruiseId: id, userId });
  }
  await updateRoles(db, id, roles);
  await updateCruiseToActive(db, id, startedAt, endedAt);
  await updateCruiseToEnded(db, id, endedAt);
}

export async function seedCruises(context: SeedContext): Promise<void> {
  for (const cruise of PAST_CRUISES) {
    await seedCruise(context, cruise);
  }
}
