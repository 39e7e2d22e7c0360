import { buildMeet } from '../../../dev/testing/fixtures';
import { getCheckInDisabledReason, type CheckInConditions } from './checkInRules';

const meet = buildMeet();
const nowMs = Date.parse('2027-01-09T14:00:00Z');
const fix = { lat: meet.lat, lng: meet.lng, speed: 0, timestamp: nowMs };
const conditions: CheckInConditions = {
  meet,
  fix,
  nowMs,
  permission: 'granted',
  isOnline: true,
  units: 'metric',
};

it('allows a check-in at the venue of a live meet', () => {
  expect(getCheckInDisabledReason(conditions)).toBeNull();
});

it.each<[string, Partial<CheckInConditions>, string | RegExp]>([
  [
    'the distance',
    { fix: { ...fix, lat: fix.lat + 0.009 } },
    "You're 1.0 km away. Check in within 300 m.",
  ],
  [
    'the opening time',
    { nowMs: Date.parse('2027-01-09T12:29:00Z') },
    /Check-in opens today at 6:30\sAM/,
  ],
  ['a refused permission', { permission: 'denied' }, 'Allow location access'],
  [
    'a ten-minute-old fix',
    { fix: { ...fix, timestamp: nowMs - 600_000 } },
    'Finding your location',
  ],
  ['being offline', { isOnline: false }, "You're offline"],
])('names %s as the reason', (_description, overrides, expectedReason) => {
  expect(getCheckInDisabledReason({ ...conditions, ...overrides })).toMatch(expectedReason);
});
