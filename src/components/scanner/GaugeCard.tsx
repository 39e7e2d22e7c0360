import { StyleSheet } from 'react-native';
import type { GaugeReadout } from '../../services/obd/gaugeReadouts';
import { spacing, useTheme } from '../../theme';
import { getGaugeColor, type DialName } from '../../theme/scanner';
import { joinDetails } from '../../utils/text';
import { Card, Column, Text } from '../ui';
import { Dial } from './Dial';
import { describeReadout, DIAL_FONT_SCALE, MISSING_VALUE_TEXT } from './gaugeText';

interface GaugeCardProps {
  name: DialName;
  label: string;
  readout: GaugeReadout;
  /** Before the first cycle ends, a missing value does not mean that the car lacks it. */
  isLoading: boolean;
}

export function GaugeCard({ name, label, readout, isLoading }: GaugeCardProps) {
  const { colors, isDark } = useTheme();
  const { text, unit, fraction, warning } = readout;
  return (
    <Card style={styles.card}>
      <Column
        accessible
        role="img"
        aria-label={describeReadout(label, readout)}
        align="center"
        gap="xs"
      >
        <Dial
          diameter={104}
          strokeWidth={8}
          fraction={fraction}
          color={warning ? colors.danger : getGaugeColor(name, isDark)}
        >
          <Text
            variant="figure"
            color={warning ? 'danger' : 'text'}
            maxFontSizeMultiplier={DIAL_FONT_SCALE}
            style={styles.value}
          >
            {text ?? MISSING_VALUE_TEXT}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={DIAL_FONT_SCALE}
            style={styles.unit}
          >
            {text === null && !isLoading ? 'not reported' : unit}
          </Text>
        </Dial>
        <Text variant="overline" color={warning ? 'danger' : 'textMuted'} align="center">
          {joinDetails(label, warning)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: spacing.md },
  value: { fontSize: 32, lineHeight: 36 },
  unit: { fontSize: 11, lineHeight: 14 },
});
