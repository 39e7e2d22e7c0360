import { useNavigation } from '@react-navigation/native';
import type { LeaderboardEntry } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/text';

interface EntryPresentation {
  name: string;
  accessibleName: string;
  isOwnEntry: boolean;
  /** Undefined for a private member. */
  openProfile?(): void;
}

export function useLeaderboardEntry({ rank, points, user }: LeaderboardEntry): EntryPresentation {
  const navigation = useNavigation();
  const isOwnEntry = useAppSelector(selectMe).id === user?.id;
  const name = isOwnEntry ? 'You' : (user?.displayName ?? 'Private member');
  return {
    name,
    accessibleName: `Rank ${rank}, ${name}, ${formatCount(points, 'point')}`,
    isOwnEntry,
    openProfile: user ? () => navigation.navigate('UserProfile', { userId: user.id }) : undefined,
  };
}
