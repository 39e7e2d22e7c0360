import { useNavigation } from '@react-navigation/native';
import { GarageCarCard } from '../../components/garage/GarageCarCard';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  Screen,
  ScrollContent,
  Skeleton,
  TabHeader,
} from '../../components/ui';
import { selectIsOnline } from '../../store/deviceSlice';
import { selectCanAddCar, selectCars } from '../../store/garage/garageSelectors';
import { requestGaragePull } from '../../store/garage/garageSync';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius } from '../../theme';
import { formatCount, joinDetails } from '../../utils/text';

export function GarageScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cars = useAppSelector(selectCars);
  const modCount = useAppSelector(state => Object.keys(state.garage.mods).length);
  const isLoading = useAppSelector(state => !state.garage.hasLoaded && selectIsOnline(state));
  const canAddCar = useAppSelector(selectCanAddCar);
  const hasCars = cars.length > 0;

  function addCar(): void {
    if (canAddCar) {
      navigation.navigate('CarForm', {});
    } else {
      navigation.navigate('Paywall', { benefit: 'garage' });
    }
  }

  return (
    <Screen>
      <TabHeader
        title="Garage"
        subtitle={
          hasCars
            ? joinDetails(formatCount(cars.length, 'car'), formatCount(modCount, 'mod'))
            : undefined
        }
        actions={
          hasCars && <IconButton variant="primary" icon="add" label="Add car" onPress={addCar} />
        }
      />
      <OfflineBanner message="You're offline. Changes are saved on this phone." />
      <ScrollContent onRefresh={() => dispatch(requestGaragePull())}>
        {cars.map(car => (
          <GarageCarCard key={car.id} car={car} />
        ))}
        {!hasCars && isLoading && <Skeleton height={290} borderRadius={radius.card} />}
        {!hasCars && !isLoading && (
          <EmptyState
            bodyStyle="hatchback"
            title="Add your first car"
            message="Log every mod, see what the build has cost, and plan the next part."
            action={{ label: 'Add car', icon: 'add', onPress: addCar }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
