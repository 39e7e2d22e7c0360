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

const DEGREES_PER_METER = 1 / 111_319.5;

it.each<[string, Partial<CheckInConditions>]>([
  ['299 m away', { fix: { ...fix, lat: fix.lat + 299 * DEGREES_PER_METER } }],
  ['29 minutes early', { nowMs: Date.parse('2027-01-09T12:31:00Z') }],
  ['at the end instant', { meet: { ...meet, endAt: '2027-01-09T14:00:00Z' } }],
])('allows a check-in %s', (_description, overrides) => {
  expect(getCheckInDisabledReason({ ...conditions, ...overrides })).toBeNull();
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
  [
    'a distance of 301 m',
    { fix: { ...fix, lat: fix.lat + 301 * DEGREES_PER_METER } },
    "You're just over 300 m away.",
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
