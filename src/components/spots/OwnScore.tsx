import { useNavigation } from '@react-navigation/native';
import type { LeaderboardScore } from '../../services/api/generated/endpoints';
import { formatRank } from '../../services/spots/rank';
import { formatCount } from '../../utils/text';
import { Button, Column, Row, Text } from '../ui';

export function OwnScore({ rank, points }: LeaderboardScore) {
  const navigation = useNavigation();
  return (
    <Row gap="md">
      {rank !== null && (
        <Text variant={rank < 1000 ? 'figureLarge' : 'figure'} color="accent">
          {formatRank(rank)}
        </Text>
      )}
      <Column flex>
        <Text variant="bodyStrong">{rank === null ? 'Not ranked yet' : 'Your rank'}</Text>
        <Text variant="caption" color="textMuted">
          {formatCount(points, 'point')}
        </Text>
      </Column>
      <Button
        isCompact
        icon="camera"
        label="Spot"
        onPress={() => navigation.navigate('SpotCamera')}
      />
    </Row>
  );
}
