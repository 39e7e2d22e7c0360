import type { Club } from '../../services/api/generated/endpoints';
import { formatCount, joinDetails } from '../../utils/text';

export function formatClubDetails({ memberCount, isPrivate }: Club): string {
  return joinDetails(formatCount(memberCount, 'member'), isPrivate && 'Private');
}
