import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column, Row, Text } from '../ui';

/** A row of figures. Each key of `stats` is a label. */
export function CruiseStats({ stats }: { stats: Record<string, string> }) {
  return (
    <Row flex style={styles.row}>
      {Object.entries(stats).map(([label, value]) => (
        <Column key={label} style={styles.stat}>
          <Text variant="overline" color="textMuted">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.lg },
  stat: { flexGrow: 1 },
});
