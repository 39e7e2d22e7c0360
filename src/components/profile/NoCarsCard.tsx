import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { BRAND_PAINT } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Card, ListRow } from '../ui';

interface NoCarsCardProps {
  title: string;
  subtitle: string;
  onPress?(): void;
}

export function NoCarsCard(rowProps: NoCarsCardProps) {
  return (
    <Card style={styles.card}>
      <ListRow
        {...rowProps}
        leading={
          <View style={styles.artwork}>
            <CarArtwork bodyStyle="hatchback" paint={BRAND_PAINT} />
          </View>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md }, artwork: { width: 96 } });
