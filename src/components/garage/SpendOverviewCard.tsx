import type { Build } from '../../hooks/garage/useBuild';
import { formatNumber } from '../../utils/locale';
import { formatAmount } from '../../utils/price';
import { getCumulativeSpend, getInvestedCents, getPlannedTotals } from '../../utils/spending';
import { formatCalendarDate } from '../../utils/time';
import { Card, Column, Row, Text } from '../ui';
import { CumulativeChart } from './CumulativeChart';
import { InvestedLabel } from './InvestedLabel';
import { MoneyFigure } from './MoneyFigure';
import { StatisticRow } from './StatisticRow';

export function SpendOverviewCard({
  build: { car, mods, wishItems },
  currency,
}: {
  build: Build;
  currency: string;
}) {
  const cents = getInvestedCents(mods, currency);
  const points = getCumulativeSpend(mods, currency);
  const modCount = mods.filter(mod => mod.currency === currency).length;
  const planned = getPlannedTotals(wishItems).find(total => total.currency === currency);

  return (
    <Card>
      <Column gap="lg" padding="lg">
        <Column>
          <InvestedLabel isPrivate={!car.showsPrices} />
          <MoneyFigure money={{ cents, currency }} isLarge />
        </Column>
        {points.length > 1 && (
          <Column gap="xs">
            <CumulativeChart points={points} height={120} />
            <Row justify="space-between">
              {[...points.slice(0, 1), ...points.slice(-1)].map(({ date }) => (
                <Text key={date} variant="tiny" color="textMuted">
                  {formatCalendarDate(date, { month: 'short', year: 'numeric' })}
                </Text>
              ))}
            </Row>
          </Column>
        )}
        <StatisticRow
          statistics={[
            { label: 'Mods', value: formatNumber(modCount) },
            {
              label: 'Average',
              value: formatAmount({ cents: Math.round(cents / modCount), currency }),
            },
            { label: 'Still to buy', value: planned ? formatAmount(planned) : null },
          ]}
        />
      </Column>
    </Card>
  );
}
