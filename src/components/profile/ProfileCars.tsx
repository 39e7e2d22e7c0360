import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { CarSummary } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { formatCarTitle } from '../../utils/carName';
import { formatCount, joinDetails } from '../../utils/text';
import { CarImage } from '../garage/CarImage';
import { Card, Column, Text } from '../ui';

/** A part of the third card shows that the row scrolls. */
const MAX_VISIBLE_CARD_COUNT = 2.25;

interface ProfileCarCardProps {
  car: CarSummary;
  width: number;
  isWide: boolean;
}

function ProfileCarCard({ car, width, isWide }: ProfileCarCardProps) {
  const navigation = useNavigation();
  const modCount = formatCount(car.modCount, 'mod');
  return (
    <Card
      label={`${formatCarTitle(car)}, ${modCount}`}
      onPress={() => navigation.dispatch(StackActions.push('CarDetail', { carId: car.id }))}
      style={{ width }}
    >
      <CarImage car={car} height={Math.round(width * (isWide ? 0.5 : 0.6))} />
      <Column style={styles.caption}>
        <Text variant={isWide ? 'bodyStrong' : 'label'} numberOfLines={1}>
          {isWide ? formatCarTitle(car) : `${car.year} ${car.model}`}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(isWide && car.trim, modCount)}
        </Text>
      </Column>
    </Card>
  );
}

interface ProfileCarsProps {
  cars: CarSummary[];
  /** Shown while `cars` is empty. */
  fallback: ReactNode;
  onEndReached?(): void;
}

export function ProfileCars({ cars, fallback, onEndReached }: ProfileCarsProps) {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const visibleCardCount = Math.min(cars.length, MAX_VISIBLE_CARD_COUNT);
  const cardWidth = (rowWidth + spacing.sm) / visibleCardCount - spacing.sm;

  return (
    <Column gap="sm" paddingHorizontal="lg">
      <Text role="heading" variant="section">
        Cars
      </Text>
      {cars.length === 0 ? (
        fallback
      ) : (
        <FlatList
          horizontal
          data={cars}
          renderItem={({ item }) => (
            <ProfileCarCard car={item} width={cardWidth} isWide={cars.length === 1} />
          )}
          onEndReached={onEndReached}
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
  caption: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
