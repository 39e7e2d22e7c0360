import { CRUISE_ROLES } from '../../theme/cruise';
import { formatDistance, type UnitSystem } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { formatDuration } from '../../utils/time';
import type { Convoy, ConvoyMember } from './convoy';

/** The one figure that a driver reads: the gap ahead or, for the first car, the gap behind. */
export function getMainGap({ me, ahead, behind, position }: Convoy): {
  label: string;
  gapMeters: number | null;
} {
  if (ahead) {
    return { label: `Gap to ${ahead.name}`, gapMeters: me?.gapMeters ?? null };
  }
  if (behind) {
    return { label: `Ahead of ${behind.name}`, gapMeters: behind.gapMeters };
  }
  if (position !== null) {
    return { label: 'Waiting for others', gapMeters: null };
  }
  return { label: me?.isPaused ? 'Sharing paused' : 'No position yet', gapMeters: null };
}

export function describeMainGap(convoy: Convoy, units: UnitSystem): string {
  const { label, gapMeters } = getMainGap(convoy);
  if (gapMeters !== null) {
    return joinDetails(
      convoy.isSplit && 'Convoy split',
      `${label}: ${formatDistance(gapMeters, units)}`,
    );
  }
  return convoy.ahead || convoy.behind ? `${label}: no signal` : label;
}

export function describeMember(member: ConvoyMember): string {
  const { role, coordinates, isPaused, isSignalLost, isOffRoute, positionAgeMs } = member;
  return joinDetails(
    CRUISE_ROLES[role]?.label,
    !coordinates && (isPaused ? 'Paused' : 'No position yet'),
    isSignalLost ? `Signal lost · ${formatDuration(positionAgeMs)}` : isOffRoute && 'Off route',
  );
}

export function describeLostSignals({ members, me }: Convoy): string | undefined {
  if (me?.isSignalLost) {
    return "Signal lost. Your position isn't updating.";
  }
  const [firstMember, ...otherMembers] = members.filter(member => member.isSignalLost);
  if (otherMembers.length > 0) {
    return `${otherMembers.length + 1} cars lost signal.`;
  }
  return firstMember && `${firstMember.name} lost signal.`;
}
