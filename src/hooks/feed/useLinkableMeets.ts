import { usePagedItems } from '../../components/ui';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { useMyMeetPagesInfiniteQuery } from '../../services/api/meetLists';

/** The user's past and upcoming meets, the one that starts closest to `nowMs` first. */
export function useLinkableMeets(nowMs: number): MeetSummary[] {
  const pastMeets = usePagedItems(useMyMeetPagesInfiniteQuery({ list: 'history' })) ?? [];
  const joinedMeets = usePagedItems(useMyMeetPagesInfiniteQuery({ list: 'going' })) ?? [];
  const hostedMeets = usePagedItems(useMyMeetPagesInfiniteQuery({ list: 'hosting' })) ?? [];

  const meetsById = new Map(
    [...pastMeets, ...joinedMeets, ...hostedMeets].map(meet => [meet.id, meet]),
  );
  const getOffsetMs = (meet: MeetSummary): number => Math.abs(Date.parse(meet.startAt) - nowMs);
  return [...meetsById.values()].sort((a, b) => getOffsetMs(a) - getOffsetMs(b));
}
