import { formatNumber } from '../../utils/locale';

/** `rank` is null for a user without points in the period. */
export function formatRank(rank: number | null): string {
  return rank === null ? '–' : `#${formatNumber(rank)}`;
}
