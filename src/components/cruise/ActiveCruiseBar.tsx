import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useConvoy } from '../../hooks/cruise/useConvoy';
import { useUnits } from '../../hooks/usePreferences';
import type { Cruise } from '../../services/api/generated/endpoints';
import { describeMainGap } from '../../services/cruise/convoyText';
import { selectCurrentCruise } from '../../store/cruise/cruiseSlice';
import { useAppSelector } from '../../store/hooks';
import { size, spacing, useTheme } from '../../theme';
import { formatCount, joinDetails } from '../../utils/text';
import { Column, Icon, PressableScale, Text } from '../ui';

function CruiseBar({ cruise }: { cruise: Cruise }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const units = useUnits();
  const convoy = useConvoy();
  const isSplit = convoy?.isSplit ?? false;
  const color = isSplit ? 'onBrightFill' : 'onPrimary';
  const status = convoy
    ? describeMainGap(convoy, units)
    : joinDetails('Waiting to start', formatCount(cruise.members.length, 'car'));

  return (
    <PressableScale
      aria-label={`Back to ${cruise.name}. ${status}`}
      onPress={() => navigation.navigate('CruiseDetail', { cruiseId: cruise.id })}
      style={[styles.bar, { backgroundColor: isSplit ? colors.warningFill : colors.primary }]}
    >
      <Icon name={isSplit ? 'warning' : 'navigate'} size={22} color={color} />
      <Column flex>
        <Text variant="bodyStrong" color={color} numberOfLines={1}>
          {cruise.name}
        </Text>
        <Text variant="caption" color={color} numberOfLines={1}>
          {status}
        </Text>
      </Column>
      <Icon name="chevron-forward" color={color} />
    </PressableScale>
  );
}

/** Leads back to the user's cruise from the other tabs. */
export function ActiveCruiseBar() {
  const cruise = useAppSelector(selectCurrentCruise);
  return cruise && <CruiseBar cruise={cruise} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
