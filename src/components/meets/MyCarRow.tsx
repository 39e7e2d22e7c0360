import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { CarSummary, Meet } from '../../services/api/generated/endpoints';
import { useChangeMeetCarMutation } from '../../services/meets/meetApi';
import { selectCarSummaries } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatCarTitle } from '../../utils/carName';
import { CarImage } from '../garage/CarImage';
import { Button, Card, Icon, ListRow, Sheet, useToast } from '../ui';

const THUMBNAIL_HEIGHT = 44;

function CarThumbnail({ car }: { car: CarSummary | undefined }) {
  const styles = useStyles();
  return (
    <View style={[styles.thumbnail, !car && styles.emptyThumbnail]}>
      {car ? (
        <CarImage car={car} height={THUMBNAIL_HEIGHT} />
      ) : (
        <Icon name="walk" color="textMuted" />
      )}
    </View>
  );
}

/** The car that the user's RSVP or check-in names, and a sheet to change it. */
export function MyCarRow({ meet }: { meet: Meet }) {
  const styles = useStyles();
  const { showError } = useToast();
  const cars = useAppSelector(selectCarSummaries);
  const [changeMeetCar] = useChangeMeetCarMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const myCar = cars.find(car => car.id === meet.myCarId);

  function chooseCar(car: CarSummary | undefined): void {
    setIsPickerOpen(false);
    changeMeetCar({ meetId: meet.id, body: { carId: car?.id ?? null } })
      .unwrap()
      .catch(showError);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<CarThumbnail car={myCar} />}
        title={meet.isCheckedIn ? "You're here" : "You're going"}
        subtitle={myCar ? formatCarTitle(myCar) : 'Without a car'}
        trailing={
          cars.length > 0 && (
            <Button
              variant="link"
              isCompact
              label="Change"
              aria-label="Change car"
              onPress={() => setIsPickerOpen(true)}
            />
          )
        }
      />
      <Sheet
        isOpen={isPickerOpen}
        title="What are you bringing?"
        onClose={() => setIsPickerOpen(false)}
      >
        <ScrollView>
          {[...cars, undefined].map(car => (
            <ListRow
              key={car?.id ?? 'none'}
              leading={<CarThumbnail car={car} />}
              title={car ? formatCarTitle(car) : 'No car this time'}
              trailing={
                car === myCar ? <Icon name="checkmark-circle" size={24} color="accent" /> : null
              }
              onPress={() => chooseCar(car)}
            />
          ))}
        </ScrollView>
      </Sheet>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  thumbnail: {
    width: 72,
    height: THUMBNAIL_HEIGHT,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  emptyThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
