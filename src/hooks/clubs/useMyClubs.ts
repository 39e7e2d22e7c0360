import { useListMyClubsQuery, type Club } from '../../services/api/generated/endpoints';

/** The largest page that the server returns. */
const MAX_CLUB_COUNT = 100;

/** The clubs that the user has joined or asked to join. */
export function useMyClubs(): Club[] {
  return useListMyClubsQuery({ limit: MAX_CLUB_COUNT }).data?.items ?? [];
}
