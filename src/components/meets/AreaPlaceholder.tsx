import type { ReactNode } from 'react';
import type { MapMeets } from '../../hooks/meets/useMapMeets';
import { BRAND_PAINT } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Card, Column, Icon, IconCircle, Row, Text } from '../ui';
import { MeetCardSkeletons } from './MeetCardSkeletons';

interface PromptCardProps {
  artwork: ReactNode;
  title: string;
  actionLabel: string;
  onPress(): void;
}

/** Short enough for the collapsed sheet of a small phone, which EmptyState is not. */
function PromptCard({ artwork, title, actionLabel, onPress }: PromptCardProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="md" padding="lg">
        {artwork}
        <Column flex gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="label" color="accent">
            {actionLabel}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

interface AreaPlaceholderProps {
  mapMeets: MapMeets;
  isFiltered: boolean;
  onClearFilters(): void;
  onHost(): void;
}

/** The loading, error and empty states of the map's list. */
export function AreaPlaceholder({
  mapMeets,
  isFiltered,
  onClearFilters,
  onHost,
}: AreaPlaceholderProps) {
  if (mapMeets.isLoading) {
    return <MeetCardSkeletons count={2} />;
  }
  if (mapMeets.error) {
    return (
      <PromptCard
        artwork={<IconCircle name="cloud-offline-outline" size={44} />}
        title="Couldn't load this area"
        actionLabel="Retry"
        onPress={mapMeets.refetch}
      />
    );
  }
  return isFiltered ? (
    <PromptCard
      artwork={<IconCircle name="funnel-outline" size={44} />}
      title="No meets match here"
      actionLabel="Clear filters"
      onPress={onClearFilters}
    />
  ) : (
    <PromptCard
      artwork={<CarArtwork bodyStyle="coupe" paint={BRAND_PAINT} width="30%" />}
      title="No meets here yet"
      actionLabel="Host the first one"
      onPress={onHost}
    />
  );
}
