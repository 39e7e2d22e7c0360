import { ClubActions } from '../../components/clubs/ClubActions';
import { ClubFeed, LockedClubFeed } from '../../components/clubs/ClubFeed';
import {
  IconButton,
  LoadingScreen,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useClub } from '../../hooks/clubs/useClub';
import { useClubMenu } from '../../hooks/clubs/useClubMenu';
import type { RootStackScreenProps } from '../../navigation/types';
import type { Club } from '../../services/api/generated/endpoints';

function ClubMenuButton({ club }: { club: Club }) {
  return <IconButton icon="ellipsis-horizontal" label="Club options" onPress={useClubMenu(club)} />;
}

export function ClubDetailScreen({ route }: RootStackScreenProps<'ClubDetail'>) {
  const { club, error, refetch } = useClub(route.params.clubId);
  if (!club) {
    return <LoadingScreen title="Club" error={error} onRetry={refetch} />;
  }
  const Feed = club.canRead ? ClubFeed : LockedClubFeed;
  return (
    <Screen footer={<ClubActions club={club} />}>
      <ScreenHeader title="Club" actions={<ClubMenuButton club={club} />} />
      <OfflineBanner />
      <Feed club={club} refetchClub={refetch} />
    </Screen>
  );
}
