import { StyleSheet } from 'react-native';
import { RARITY_LABELS } from '../../services/spots/catalog';
import type { TierProgress } from '../../services/spots/collection';
import { Column, ProgressBar, Row, Text } from '../ui';

export function TierProgressRow({ rarity, spottedCount, totalCount }: TierProgress) {
  const label = RARITY_LABELS[rarity];
  return (
    <Row gap="sm">
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Column flex>
        <ProgressBar
          label={`${label} models spotted`}
          progress={spottedCount / Math.max(1, totalCount)}
          color={rarity}
        />
      </Column>
      <Text variant="caption" color="textMuted" align="right" style={styles.count}>
        {spottedCount} / {totalCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 82 }, count: { minWidth: 56 } });
