import type { LoadedCollection } from '../../hooks/spots/useCollection';
import { getTierProgress } from '../../services/spots/collection';
import { formatRank } from '../../services/spots/rank';
import { formatNumber } from '../../utils/locale';
import { Card, Column, Row, Text } from '../ui';
import { TierProgressRow } from './TierProgressRow';

export function CollectionSummary({ collection }: { collection: LoadedCollection }) {
  return (
    <Card>
      <Column gap="md" padding="lg">
        <Row justify="space-between">
          <Column>
            <Text variant="overline" color="textMuted">
              Points
            </Text>
            <Text variant="figureLarge">{formatNumber(collection.points)}</Text>
          </Column>
          <Column align="flex-end">
            <Text variant="overline" color="textMuted">
              This week
            </Text>
            <Text variant="figureLarge" color="accent">
              {formatRank(collection.weeklyRank)}
            </Text>
          </Column>
        </Row>
        {getTierProgress(collection.items).map(progress => (
          <TierProgressRow key={progress.rarity} {...progress} />
        ))}
      </Column>
    </Card>
  );
}
