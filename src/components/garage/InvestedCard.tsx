import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Build } from '../../hooks/garage/useBuild';
import { useDefaultCurrency } from '../../hooks/usePreferences';
import { spacing } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { getCategorySpend, getCumulativeSpend, getInvestedTotals } from '../../utils/spending';
import { Card, Column, Icon, Row, Text } from '../ui';
import { CategoryBar } from './CategoryBar';
import { CumulativeChart } from './CumulativeChart';
import { InvestedLabel } from './InvestedLabel';
import { MoneyFigure } from './MoneyFigure';

const LEGEND_CATEGORY_COUNT = 3;

export const InvestedCard = memo(({ car, mods }: Pick<Build, 'car' | 'mods'>) => {
  const navigation = useNavigation();
  const defaultCurrency = useDefaultCurrency();
  const [mainTotal = { cents: 0, currency: defaultCurrency }, ...otherTotals] =
    getInvestedTotals(mods);
  const spend = getCategorySpend(mods, mainTotal.currency);
  const points = getCumulativeSpend(mods, mainTotal.currency);
  const hasMods = mods.length > 0;

  return (
    <Card onPress={hasMods ? () => navigation.navigate('Spending', { carId: car.id }) : undefined}>
      <Column gap="sm" style={styles.content}>
        <Row gap="md" justify="space-between">
          <Column>
            <InvestedLabel isPrivate={!car.showsPrices} />
            <MoneyFigure money={mainTotal} isLarge />
            {otherTotals.map(total => (
              <MoneyFigure key={total.currency} money={total} />
            ))}
          </Column>
          <Row flex gap="xs" justify="flex-end">
            {points.length > 1 && (
              <CumulativeChart points={points} height={48} style={styles.sparkline} />
            )}
            {hasMods && <Icon name="chevron-forward" size={16} color="textMuted" />}
          </Row>
        </Row>
        <CategoryBar spend={spend} />
        {spend.length > 0 && (
          <Row style={styles.legend}>
            {spend.slice(0, LEGEND_CATEGORY_COUNT).map(({ category, share }) => (
              <Row key={category} gap="xs">
                <Icon name="ellipse" size={9} tint={MOD_CATEGORIES[category].color} />
                <Text variant="caption" color="textMuted" style={styles.legendLabel}>
                  {MOD_CATEGORIES[category].label} {Math.round(share * 100)}%
                </Text>
              </Row>
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  sparkline: { flex: 1, maxWidth: 120 },
  legend: { flexWrap: 'wrap', columnGap: 10 },
  legendLabel: { fontSize: 12 },
});
