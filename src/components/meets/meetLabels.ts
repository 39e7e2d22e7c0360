import type { MeetSummary } from '../../services/api/generated/endpoints';
import { formatNumber } from '../../utils/locale';
import { formatMeetStart, getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';

export function formatPresence(presentCount: number): string {
  return presentCount > 0 ? `${formatNumber(presentCount)} here` : 'Live';
}

/** How busy a live meet is, or when an upcoming one starts. */
export function describeMeetState(meet: MeetSummary, nowMs: number): string {
  return getMeetStatus(meet, nowMs) === 'live'
    ? joinDetails('Live now', meet.presentCount > 0 && formatPresence(meet.presentCount))
    : formatMeetStart(meet, nowMs);
}
