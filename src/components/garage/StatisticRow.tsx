import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../ui';

/** Labelled figures side by side. One whose value is null is left out. */
export function StatisticRow({
  statistics,
}: {
  statistics: { label: string; value: string | null }[];
}) {
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {statistics
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <Column key={label} accessible style={styles.statistic}>
            <Text variant="overline" color="textMuted">
              {label}
            </Text>
            <Text variant="figureSmall">{value}</Text>
          </Column>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, statistic: { flexGrow: 1, gap: 2 } });
