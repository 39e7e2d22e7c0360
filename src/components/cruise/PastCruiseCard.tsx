import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/usePreferences';
import type { PastCruise } from '../../services/api/generated/endpoints';
import { formatCruiseDate, formatCruiseDuration } from '../../services/cruise/cruiseTimes';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { Card, Column, Row, Text } from '../ui';
import { AvatarStack } from './AvatarStack';
import { RouteThumbnail } from './RouteThumbnail';

export function PastCruiseCard({ cruise }: { cruise: PastCruise }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { startedAt, endedAt } = cruise;
  return (
    <Card
      onPress={() => navigation.navigate('CruiseDetail', { cruiseId: cruise.id })}
      style={styles.card}
    >
      <Row gap="md" padding="md">
        <RouteThumbnail route={cruise.route} />
        <Column flex gap="xs">
          <View>
            <Row gap="sm">
              <Column flex>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {cruise.name}
                </Text>
              </Column>
              <Text variant="figureSmall">{formatDistance(cruise.lengthMeters, units)}</Text>
            </Row>
            <Text variant="caption" color="textMuted">
              {joinDetails(formatCruiseDate(startedAt), formatCruiseDuration(startedAt, endedAt))}
            </Text>
          </View>
          <AvatarStack users={cruise.firstMembers} count={cruise.memberCount} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
