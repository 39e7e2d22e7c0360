import { useCollection } from '../../hooks/spots/useCollection';
import type { Rarity, Spot } from '../../services/api/generated/endpoints';
import { getTierProgress } from '../../services/spots/collection';
import { Card, Column, IconCircle, Row, Text, type IconName } from '../ui';
import { TierProgressRow } from './TierProgressRow';

function describeOutcome(spot: Spot): { icon: IconName; title: string; message: string } {
  if (spot.pointsAwarded === 0) {
    return {
      icon: 'time',
      title: 'No points this time',
      message:
        'You spotted this model within 100 meters of here in the last 24 hours. The photo is saved.',
    };
  }
  return spot.isNewModel
    ? { icon: 'sparkles', title: 'New to your collection', message: 'Your first one of these.' }
    : {
        icon: 'albums',
        title: 'Already in your collection',
        message: 'Another sighting, for full points.',
      };
}

export function SpotOutcome({ spot, rarity }: { spot: Spot; rarity: Rarity }) {
  const { collection } = useCollection(spot.userId);
  const progress =
    collection && getTierProgress(collection.items).find(tier => tier.rarity === rarity);
  const { icon, title, message } = describeOutcome(spot);
  return (
    <Card>
      <Column gap="md" padding="md">
        <Row gap="md">
          <IconCircle name={icon} color={spot.isNewModel ? rarity : 'accent'} />
          <Column flex>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          </Column>
        </Row>
        {spot.isNewModel && progress && <TierProgressRow {...progress} />}
      </Column>
    </Card>
  );
}
