import { StyleSheet } from 'react-native';
import { useSpotMenu } from '../../hooks/spots/useSpotMenu';
import type { Spot } from '../../services/api/generated/endpoints';
import { radius, spacing } from '../../theme';
import { formatDate } from '../../utils/locale';
import { joinDetails } from '../../utils/text';
import { Photo } from '../media/Photo';
import { Column, IconButton, Row, Text } from '../ui';

export function SpotRow({ spot, gallery }: { spot: Spot; gallery: string[] }) {
  const openMenu = useSpotMenu(spot);
  const date = formatDate(spot.spottedAt, { month: 'short', day: 'numeric', year: 'numeric' });
  const points = spot.pointsAwarded > 0 ? `+${spot.pointsAwarded} points` : 'Repeat, no points';
  return (
    <Row gap="md" style={styles.row}>
      <Photo
        source={spot.photoUrl}
        isThumbnail
        gallery={gallery}
        label={`Photo from ${date}`}
        style={styles.photo}
      />
      <Column flex>
        <Text variant="bodyStrong">{date}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(`${spot.year} model`, points)}
        </Text>
      </Column>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label="Spot options"
        onPress={openMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  photo: { width: 84, height: 56, borderRadius: radius.field },
});
