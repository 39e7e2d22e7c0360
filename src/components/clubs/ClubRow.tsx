import { useNavigation } from '@react-navigation/native';
import type { Club } from '../../services/api/generated/endpoints';
import { Avatar, Badge, ListRow } from '../ui';
import { formatClubDetails } from './clubDetails';
import { JoinClubButton } from './JoinClubButton';

function MembershipControl({ club }: { club: Club }) {
  switch (club.membership) {
    case 'admin':
      return <Badge tone="accent" icon="key" label="Admin" />;
    case 'member':
      return <Badge tone="success" icon="checkmark" label="Joined" />;
    default:
      // The key keeps a recycled list row from showing another club's request.
      return <JoinClubButton key={club.id} club={club} isCompact />;
  }
}

export function ClubRow({ club }: { club: Club }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={club.name}
      subtitle={formatClubDetails(club)}
      leading={<Avatar name={club.name} isSquare size={48} />}
      trailing={<MembershipControl club={club} />}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
    />
  );
}
