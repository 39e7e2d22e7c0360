import { useNavigation } from '@react-navigation/native';
import { useUnits } from '../../hooks/usePreferences';
import type { Cruise } from '../../services/api/generated/endpoints';
import { formatDistance } from '../../utils/distance';
import { Button, Card, Column, Row, Text } from '../ui';
import { AvatarStack } from './AvatarStack';
import { CruiseStatusBadge } from './CruiseStatusBadge';
import { RouteMap } from './RouteMap';

const MAP_HEIGHT = 160;

export function CurrentCruiseCard({ cruise }: { cruise: Cruise }) {
  const navigation = useNavigation();
  const units = useUnits();
  const isActive = cruise.status === 'active';
  return (
    <Card>
      <RouteMap route={cruise.route} height={MAP_HEIGHT} />
      <Column gap="md" padding="lg">
        <Row gap="sm" justify="space-between">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {cruise.name}
          </Text>
          <CruiseStatusBadge status={cruise.status} />
        </Row>
        <Row gap="sm" justify="space-between">
          <AvatarStack
            users={cruise.members.map(member => member.user)}
            count={cruise.members.length}
          />
          <Text variant="figure">{formatDistance(cruise.lengthMeters, units)}</Text>
        </Row>
        <Button
          icon={isActive ? 'navigate' : 'people'}
          label={isActive ? 'Open live view' : 'Open lobby'}
          onPress={() => navigation.navigate('CruiseDetail', { cruiseId: cruise.id })}
        />
      </Column>
    </Card>
  );
}
