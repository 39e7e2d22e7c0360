import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUnits } from '../../hooks/usePreferences';
import { isSplitGap, type Convoy } from '../../services/cruise/convoy';
import { describeLostSignals, getMainGap } from '../../services/cruise/convoyText';
import { selectIsSocketConnected } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing, useTheme, type ColorName } from '../../theme';
import { getDistanceParts } from '../../utils/distance';
import { Card, Column, Icon, Row, Text, type IconName } from '../ui';

interface Notice {
  message: string;
  icon: IconName;
  fill: ColorName;
  color: ColorName;
}

const MAX_FIGURE_SCALE = 1.2;
const MUTED_COLORS = { fill: 'surfaceMuted', color: 'text' } as const;

function getNotice(convoy: Convoy, isSocketConnected: boolean): Notice | undefined {
  if (!isSocketConnected) {
    return { message: "Offline. Positions aren't live.", icon: 'cloud-offline', ...MUTED_COLORS };
  }
  if (convoy.isSplit) {
    return {
      message: 'Convoy split. Regroup when safe.',
      icon: 'warning',
      fill: 'warningFill',
      color: 'onBrightFill',
    };
  }
  if (convoy.me?.isOffRoute) {
    return { message: "You're off the route.", icon: 'git-branch', ...MUTED_COLORS };
  }
  const message = describeLostSignals(convoy);
  return message ? { message, icon: 'cellular-outline', ...MUTED_COLORS } : undefined;
}

interface LargeFigureProps {
  /** Undefined if the figure is unknown. */
  value?: string;
  suffix?: string;
  isAlert?: boolean;
}

function LargeFigure({ value, suffix, isAlert }: LargeFigureProps) {
  const valueColor = value === undefined ? 'textMuted' : 'text';
  return (
    <Row gap="sm" align="baseline">
      <Text
        variant="figureLarge"
        color={isAlert ? 'warning' : valueColor}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        style={styles.figure}
      >
        {value ?? '—'}
      </Text>
      <Text
        variant="figure"
        color={isAlert ? 'warning' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      >
        {suffix}
      </Text>
    </Row>
  );
}

/** What a driver reads at a glance: the gap, their position in the convoy, and at most one notice. */
export function GapCard({ convoy }: { convoy: Convoy }) {
  const { colors, floatingShadow } = useTheme();
  const units = useUnits();
  const notice = getNotice(convoy, useAppSelector(selectIsSocketConnected));
  const { label, gapMeters } = getMainGap(convoy);
  const gap = gapMeters === null ? undefined : getDistanceParts(gapMeters, units);
  useAnnouncement(notice?.message);

  return (
    <Card style={floatingShadow}>
      <Row gap="md" style={styles.figures}>
        <Column flex accessible>
          <Text role="heading" variant="overline" color="textMuted" numberOfLines={1}>
            {label}
          </Text>
          <LargeFigure value={gap?.value} suffix={gap?.unit} isAlert={isSplitGap(gapMeters)} />
        </Column>
        <Column align="flex-end" accessible>
          <Text variant="overline" color="textMuted">
            Position
          </Text>
          <LargeFigure value={convoy.position?.toString()} suffix={`/ ${convoy.members.length}`} />
        </Column>
      </Row>
      {notice && (
        <Row
          role="alert"
          gap="sm"
          style={[styles.notice, { backgroundColor: colors[notice.fill] }]}
        >
          <Icon name={notice.icon} size={18} color={notice.color} />
          <Text variant="section" color={notice.color} style={styles.noticeText}>
            {notice.message}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { paddingHorizontal: 14, paddingTop: 14, paddingBottom: spacing.sm },
  figure: { fontSize: 60, lineHeight: 68 },
  notice: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  noticeText: { fontSize: 14 },
});
