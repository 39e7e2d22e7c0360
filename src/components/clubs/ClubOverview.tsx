import { useNavigation } from '@react-navigation/native';
import type { Club } from '../../services/api/generated/endpoints';
import { formatDate } from '../../utils/locale';
import { formatCount, joinDetails } from '../../utils/text';
import { Avatar, Card, Column, Icon, ListRow, Row, RowGroup, Text } from '../ui';
import { ClubCover } from './ClubCover';

export function ClubOverview({ club }: { club: Club }) {
  const navigation = useNavigation();
  const foundingMonth = formatDate(club.createdAt, { month: 'short', year: 'numeric' });
  const hasRequests = club.requestCount > 0;
  const openMembers = (): void => navigation.navigate('ClubMembers', { clubId: club.id });

  return (
    <Column gap="md">
      <Card>
        <ClubCover clubId={club.id} />
        <Column gap="md" padding="md">
          <Row gap="md">
            <Avatar name={club.name} isSquare size={52} />
            <Column flex>
              <Text role="heading" variant="heading">
                {club.name}
              </Text>
              <Row gap="xs">
                <Icon name={club.isPrivate ? 'lock-closed' : 'earth'} size={13} color="textMuted" />
                <Text variant="caption" color="textMuted">
                  {joinDetails(club.isPrivate ? 'Private' : 'Public', `Since ${foundingMonth}`)}
                </Text>
              </Row>
            </Column>
          </Row>
          {club.description ? <Text selectable>{club.description}</Text> : null}
        </Column>
      </Card>
      <RowGroup>
        <ListRow
          icon={hasRequests ? 'person-add' : 'people'}
          iconColor={hasRequests ? 'warning' : undefined}
          title={formatCount(club.memberCount, 'member')}
          subtitle={
            hasRequests ? `${formatCount(club.requestCount, 'request')} waiting for you` : undefined
          }
          onPress={club.canRead ? openMembers : undefined}
        />
      </RowGroup>
    </Column>
  );
}
