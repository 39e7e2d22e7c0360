import { StyleSheet } from 'react-native';
import { useDefaultCurrency } from '../../hooks/usePreferences';
import type { Mod } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatAmount } from '../../utils/price';
import { getCategorySpend, getInvestedTotals } from '../../utils/spending';
import { Card, Column, Icon, Row, Text } from '../ui';
import { CategoryBar } from './CategoryBar';

const LEGEND_CATEGORY_COUNT = 3;

export function InvestedCard({ mods }: { mods: Mod[] }) {
  const defaultCurrency = useDefaultCurrency();
  const [mainTotal = { cents: 0, currency: defaultCurrency }, ...otherTotals] =
    getInvestedTotals(mods);
  const spend = getCategorySpend(mods, mainTotal.currency);

  return (
    <Card>
      <Column gap="sm" padding="lg">
        <Column>
          <Text variant="overline" color="textMuted">
            Invested
          </Text>
          {[mainTotal, ...otherTotals].map(total => (
            <Text key={total.currency} variant="figureLarge">
              {formatAmount(total)}{' '}
              <Text variant="figureSmall" color="textMuted">
                {total.currency}
              </Text>
            </Text>
          ))}
        </Column>
        <CategoryBar spend={spend} />
        <Row style={styles.legend}>
          {spend.slice(0, LEGEND_CATEGORY_COUNT).map(({ category, share }) => (
            <Row key={category} gap="xs">
              <Icon name="ellipse" size={9} tint={MOD_CATEGORIES[category].color} />
              <Text variant="caption" color="textMuted">
                {MOD_CATEGORIES[category].label} {Math.round(share * 100)}%
              </Text>
            </Row>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ legend: { flexWrap: 'wrap', columnGap: spacing.sm } });
