import { useNavigation } from '@react-navigation/native';
import type { Club } from '../../services/api/generated/endpoints';
import { Button, Row } from '../ui';
import { JoinClubButton } from './JoinClubButton';

export function ClubActions({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { threadId } = club;
  if (!threadId) {
    return <JoinClubButton club={club} />;
  }
  return (
    <Row gap="sm">
      <Button
        flex
        variant={club.canPost ? 'secondary' : 'primary'}
        icon="chatbubbles-outline"
        label="Club chat"
        onPress={() => navigation.navigate('Thread', { threadId })}
      />
      {club.canPost && (
        <Button
          flex
          icon="add"
          label="New post"
          onPress={() => navigation.navigate('PostComposer', { clubId: club.id })}
        />
      )}
    </Row>
  );
}
