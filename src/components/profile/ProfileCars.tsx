import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { CarSummary } from '../../services/api/generated/endpoints';
import { radius, spacing } from '../../theme';
import { formatCarTitle } from '../../utils/carName';
import { formatCount } from '../../utils/text';
import { CarImage } from '../garage/CarImage';
import { Banner, Card, Column, Row, Skeleton, Text, usePagedItems, type PagedQuery } from '../ui';

const CARD_WIDTH = 156;
const IMAGE_HEIGHT = 92;
const CARD_HEIGHT = 150;

function ProfileCarCard({ car }: { car: CarSummary }) {
  const navigation = useNavigation();
  const modCount = formatCount(car.modCount, 'mod');
  return (
    <Card
      label={`${formatCarTitle(car)}, ${modCount}`}
      onPress={() => navigation.dispatch(StackActions.push('CarDetail', { carId: car.id }))}
      style={styles.card}
    >
      <CarImage car={car} height={IMAGE_HEIGHT} />
      <Column style={styles.caption}>
        <Text variant="bodyStrong" numberOfLines={1}>{`${car.year} ${car.model}`}</Text>
        <Text variant="caption" color="textMuted">
          {modCount}
        </Text>
      </Column>
    </Card>
  );
}

function LoadingState({ query }: { query: PagedQuery<CarSummary> }) {
  if (query.error && !query.isFetching) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message="Couldn't load the cars."
        actions={[{ label: 'Retry', onPress: query.refetch }]}
      />
    );
  }
  return (
    <Row gap="sm" style={styles.skeletons}>
      <Skeleton width={CARD_WIDTH} height={CARD_HEIGHT} borderRadius={radius.card} />
      <Skeleton width={CARD_WIDTH} height={CARD_HEIGHT} borderRadius={radius.card} />
    </Row>
  );
}

interface ProfileCarsProps {
  query: PagedQuery<CarSummary>;
  emptyState: ReactNode;
}

export function ProfileCars({ query, emptyState }: ProfileCarsProps) {
  const cars = usePagedItems(query);
  return (
    <Column gap="sm" paddingHorizontal="lg">
      <Text role="heading" variant="section">
        Cars
      </Text>
      {!cars && <LoadingState query={query} />}
      {cars?.length === 0 && emptyState}
      {cars && cars.length > 0 && (
        <FlatList
          horizontal
          data={cars}
          renderItem={({ item }) => <ProfileCarCard car={item} />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The list extends to the screen's edges and past the cards' shadows, which it would clip.
  list: { marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { width: CARD_WIDTH },
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  skeletons: { overflow: 'hidden' },
});
