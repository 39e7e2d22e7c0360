import type { Build } from '../../hooks/garage/useBuild';
import { getBuildProgress, getPlannedTotals } from '../../utils/spending';
import { formatCount } from '../../utils/text';
import { Card, Column, ProgressBar, Row, Text } from '../ui';
import { MoneyFigure } from './MoneyFigure';

export function WishlistSummary({ mods, wishItems }: Pick<Build, 'mods' | 'wishItems'>) {
  const totals = getPlannedTotals(wishItems);
  const progress = getBuildProgress(mods, wishItems);
  const unpricedCount = wishItems.filter(item => item.estPriceCents === null).length;

  return (
    <Card>
      <Column gap="sm" padding="lg">
        <Row gap="md" align="flex-start">
          <Column flex gap="xs">
            <Text variant="overline" color="textMuted">
              Still to buy
            </Text>
            {totals.map(total => (
              <MoneyFigure key={total.currency} money={total} />
            ))}
            {totals.length === 0 && (
              <Text variant="figure">{formatCount(wishItems.length, 'part')}</Text>
            )}
          </Column>
          <Column align="flex-end" gap="xs">
            <Text variant="overline" color="textMuted">
              Build done
            </Text>
            <Text variant="figure" color="accent">
              {Math.min(99, Math.round(progress * 100))}%
            </Text>
          </Column>
        </Row>
        <ProgressBar label="Build done" progress={progress} />
        {totals.length > 0 && unpricedCount > 0 && (
          <Text variant="caption" color="textMuted">
            Plus {formatCount(unpricedCount, 'part')} without an estimate
          </Text>
        )}
      </Column>
    </Card>
  );
}
