import { StyleSheet } from 'react-native';
import type { GaugeReadout } from '../../services/obd/gaugeReadouts';
import { size } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Card, Column, Icon, Row, Text } from '../ui';
import { describeReadout, MISSING_VALUE_TEXT } from './gaugeText';

export function BatteryCard({ readout }: { readout: GaugeReadout }) {
  const { text, unit, warning } = readout;
  return (
    <Card>
      <Row
        accessible
        role="img"
        aria-label={describeReadout('Battery', readout)}
        gap="md"
        paddingHorizontal="lg"
        style={styles.row}
      >
        <Icon
          name={warning ? 'warning' : 'battery-charging'}
          size={22}
          color={warning ? 'warning' : 'success'}
        />
        <Column flex>
          <Text variant="overline" color={warning ? 'warning' : 'textMuted'}>
            {joinDetails('Battery', warning)}
          </Text>
        </Column>
        <Text variant="figure" color={warning ? 'warning' : 'text'}>
          {text === null ? MISSING_VALUE_TEXT : `${text} ${unit}`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.control } });
