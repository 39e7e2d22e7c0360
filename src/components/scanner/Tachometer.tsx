import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_DIAL_RPM, type GaugeReadout } from '../../services/obd/gaugeReadouts';
import { useTheme } from '../../theme';
import { getGaugeColor } from '../../theme/scanner';
import { Column, Text } from '../ui';
import { Dial, getDialPoint } from './Dial';
import { describeReadout, DIAL_FONT_SCALE, MISSING_VALUE_TEXT } from './gaugeText';

const MAX_DIAMETER = 320;
const WINDOW_WIDTH_RATIO = 0.71;
const TICK_INSET = 35;
const TICK_SIZE = 22;
const LAST_TICK = MAX_DIAL_RPM / 1000;
const REDLINE_TICK = 7;
const TICKS = Array.from({ length: LAST_TICK + 1 }, (_, tick) => tick);

export function Tachometer({ readout }: { readout: GaugeReadout }) {
  const { colors, isDark } = useTheme();
  const diameter = Math.min(
    MAX_DIAMETER,
    Math.round(useWindowDimensions().width * WINDOW_WIDTH_RATIO),
  );
  const isAtRedline = readout.fraction >= REDLINE_TICK / LAST_TICK;
  const valueStyle = { fontSize: diameter * 0.25, lineHeight: diameter * 0.29 };

  return (
    <Column
      accessible
      role="img"
      aria-label={describeReadout('Engine speed', readout)}
      align="center"
    >
      <Dial
        diameter={diameter}
        strokeWidth={14}
        fraction={readout.fraction}
        color={isAtRedline ? colors.danger : getGaugeColor('rpm', isDark)}
      >
        {TICKS.map(tick => {
          const { x, y } = getDialPoint(diameter, diameter / 2 - TICK_INSET, tick / LAST_TICK);
          return (
            <Text
              key={tick}
              variant="figureSmall"
              color={tick >= REDLINE_TICK ? 'danger' : 'textMuted'}
              align="center"
              allowFontScaling={false}
              style={[styles.tick, { left: x - TICK_SIZE / 2, top: y - TICK_SIZE / 2 }]}
            >
              {tick}
            </Text>
          );
        })}
        <Text variant="figureLarge" allowFontScaling={false} style={valueStyle}>
          {readout.text ?? MISSING_VALUE_TEXT}
        </Text>
        <Text variant="overline" color="textMuted" maxFontSizeMultiplier={DIAL_FONT_SCALE}>
          {readout.unit}
        </Text>
      </Dial>
    </Column>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', width: TICK_SIZE, fontSize: 18, lineHeight: TICK_SIZE },
});
