import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatAmount } from '../../utils/price';
import { getCategorySpend, type Purchase } from '../../utils/spending';
import { Card, Column, IconCircle, Row, Text } from '../ui';

export function CategorySpendCard({ mods, currency }: { mods: Purchase[]; currency: string }) {
  const styles = useStyles();
  const spend = getCategorySpend(mods, currency);
  const maxCents = spend[0]?.cents ?? 0;

  return (
    <Card>
      <Column gap="md" padding="lg">
        <Text role="heading" variant="section">
          By category
        </Text>
        {spend.map(({ category, cents, share }) => {
          const { label, icon, color } = MOD_CATEGORIES[category];
          return (
            <Row key={category} gap="md" accessible>
              <IconCircle name={icon} tint={color} size={36} />
              <Column flex gap="xs">
                <Row gap="sm" justify="space-between">
                  <Text variant="label">
                    {label}{' '}
                    <Text variant="caption" color="textMuted">
                      {Math.round(share * 100)}%
                    </Text>
                  </Text>
                  <Text variant="figureSmall">{formatAmount({ cents, currency })}</Text>
                </Row>
                <View style={styles.track}>
                  <View
                    style={[
                      styles.bar,
                      { width: `${(cents / maxCents) * 100}%`, backgroundColor: color },
                    ]}
                  />
                </View>
              </Column>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.surfaceMuted },
  bar: { height: 6, minWidth: 6, borderRadius: radius.round },
}));
