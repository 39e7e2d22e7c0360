import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { formatMoney, formatRoundedAmount } from '../../utils/price';
import { getMonthlySpend, type Purchase } from '../../utils/spending';
import { formatCalendarDate } from '../../utils/time';
import { Card, Column, IconButton, Row, Text } from '../ui';

const CHART_HEIGHT = 112;

const formatMonth = (date: string) => formatCalendarDate(date, { month: 'short', year: 'numeric' });

/** Twelve months of spend as bars, with buttons that page through the years. */
export function MonthlySpendCard({ mods, currency }: { mods: Purchase[]; currency: string }) {
  const styles = useStyles();
  const [pageIndex, setPageIndex] = useState(0);
  const pages = getMonthlySpend(mods, currency);
  const months = pages[pageIndex] ?? [];
  const maxCents = Math.max(...months.map(month => month.cents));
  const totalCents = months.reduce((sum, month) => sum + month.cents, 0);
  const period = [...months.slice(0, 1), ...months.slice(-1)]
    .map(({ date }) => formatMonth(date))
    .join(' – ');

  return (
    <Card>
      <Column gap="md" padding="lg">
        <Row gap="sm">
          <Column flex>
            <Text role="heading" variant="section">
              By month
            </Text>
            <Text variant="caption" color="textMuted">
              {period}
            </Text>
          </Column>
          <IconButton
            icon="chevron-back"
            label="Earlier months"
            disabled={pageIndex >= pages.length - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Later months"
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
        <Column gap="xs">
          <Row gap="md" align="flex-end" justify="space-between">
            <Text variant="figure">{formatMoney({ cents: totalCents, currency })}</Text>
            <Text variant="tiny" color="textMuted">
              {formatRoundedAmount({ cents: maxCents, currency })}
            </Text>
          </Row>
          <Row gap="xs" style={styles.chart}>
            {months.map(({ date, cents }) => (
              <Column
                key={date}
                flex
                gap="xs"
                accessible
                role="img"
                aria-label={`${formatMonth(date)}: ${formatMoney({ cents, currency })}`}
              >
                <View style={styles.column}>
                  <View
                    style={[
                      styles.bar,
                      cents === 0 ? styles.emptyBar : { height: `${(cents / maxCents) * 100}%` },
                    ]}
                  />
                </View>
                <Text variant="tiny" color="textMuted" align="center" numberOfLines={1}>
                  {formatCalendarDate(date, { month: 'narrow' })}
                </Text>
              </Column>
            ))}
          </Row>
        </Column>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { borderTopWidth: 1, borderTopColor: colors.border },
  column: { height: CHART_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: 1 },
  bar: { minHeight: 3, borderRadius: 5, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
}));
