import type { PermissionStatus } from '../../platform/device';
import type { LocationFix } from '../../platform/location';
import { formatDistance, type UnitSystem } from '../../utils/distance';
import { getDistanceMeters, type Coordinates } from '../../utils/geo';
import {
  formatMeetDay,
  formatMeetTime,
  getMeetDayOffset,
  getMeetStatus,
  type MeetSchedule,
} from '../../utils/meetTime';
import { MINUTE_MS } from '../../utils/time';
import { LIMITS } from '../api/generated/limits';

const MAX_FIX_AGE_MS = MINUTE_MS;

export const PERMISSION_REASON = 'Allow location access to check in.';

export interface CheckInConditions {
  meet: MeetSchedule & Coordinates;
  permission: PermissionStatus;
  fix: LocationFix | null;
  isOnline: boolean;
  nowMs: number;
  units: UnitSystem;
}

function describeOpening(opening: MeetSchedule, nowMs: number): string {
  const day =
    ['today', 'tomorrow'][getMeetDayOffset(opening, nowMs)] ?? formatMeetDay(opening, nowMs);
  return `Check-in opens ${day} at ${formatMeetTime(opening.startAt, opening.timeZone)}.`;
}

function describeDistance(distanceMeters: number, units: UnitSystem): string {
  const distance = formatDistance(distanceMeters, units);
  const radius = formatDistance(LIMITS.checkInRadiusMeters, units);
  // Rounding can make the two read the same.
  const qualifier = distance === radius ? 'just over ' : '';
  const imperialRadius = units === 'imperial' ? ` (${radius})` : '';
  return `You're ${qualifier}${distance} away. Check in within ${LIMITS.checkInRadiusMeters} m${imperialRadius}.`;
}

/** Returns why check-in is disabled, in the user's words, or null if it is possible. */
export function getCheckInDisabledReason({
  meet,
  permission,
  fix,
  isOnline,
  nowMs,
  units,
}: CheckInConditions): string | null {
  if (getMeetStatus(meet, nowMs) === 'ended') {
    return 'This meet has ended.';
  }
  const opensAtMs = Date.parse(meet.startAt) - LIMITS.checkInLeadMinutes * MINUTE_MS;
  if (nowMs < opensAtMs) {
    return describeOpening({ ...meet, startAt: new Date(opensAtMs).toISOString() }, nowMs);
  }
  if (!isOnline) {
    return "You're offline. Check in once you have a connection.";
  }
  if (permission !== 'granted') {
    return PERMISSION_REASON;
  }
  if (!fix || nowMs - fix.timestamp >= MAX_FIX_AGE_MS) {
    return 'Finding your location…';
  }
  const distanceMeters = getDistanceMeters(fix, meet);
  return distanceMeters > LIMITS.checkInRadiusMeters
    ? describeDistance(distanceMeters, units)
    : null;
}
