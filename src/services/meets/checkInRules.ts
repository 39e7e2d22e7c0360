import type { PermissionStatus } from '../../platform/device';
import type { LocationFix } from '../../platform/location';
import { formatDistance, type UnitSystem } from '../../utils/distance';
import { getDistanceMeters, type Coordinates } from '../../utils/geo';
import {
  formatMeetDay,
  formatMeetTime,
  getMeetStatus,
  type MeetSchedule,
} from '../../utils/meetTime';
import { MINUTE_MS } from '../../utils/time';
import { LIMITS } from '../api/generated/limits';

const MAX_FIX_AGE_MS = MINUTE_MS;

export interface CheckInConditions {
  meet: MeetSchedule & Coordinates;
  permission: PermissionStatus;
  fix: LocationFix | null;
  isOnline: boolean;
  nowMs: number;
  units: UnitSystem;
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
  const opensAt = new Date(
    Date.parse(meet.startAt) - LIMITS.checkInLeadMinutes * MINUTE_MS,
  ).toISOString();
  if (nowMs < Date.parse(opensAt)) {
    return `Check-in opens: ${formatMeetDay({ ...meet, startAt: opensAt }, nowMs)}, ${formatMeetTime(opensAt, meet.timeZone)}`;
  }
  if (!isOnline) {
    return "You're offline. Check in once you have a connection.";
  }
  if (permission !== 'granted') {
    return 'Allow location access to check in.';
  }
  if (!fix || nowMs - fix.timestamp >= MAX_FIX_AGE_MS) {
    return 'Finding your location…';
  }
  const distanceMeters = getDistanceMeters(fix, meet);
  if (distanceMeters > LIMITS.checkInRadiusMeters) {
    const imperialRadius =
      units === 'imperial' ? ` (${formatDistance(LIMITS.checkInRadiusMeters, units)})` : '';
    return `You're ${formatDistance(distanceMeters, units)} away. Check in within ${LIMITS.checkInRadiusMeters} m${imperialRadius}.`;
  }
  return null;
}
