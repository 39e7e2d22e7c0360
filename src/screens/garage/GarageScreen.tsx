import { useNavigation } from '@react-navigation/native';
import { GarageCarCard } from '../../components/garage/GarageCarCard';
import { GaragePlaceholder } from '../../components/garage/GaragePlaceholder';
import { SyncBanners } from '../../components/garage/SyncBanners';
import { IconButton, Screen, ScrollContent, TabHeader } from '../../components/ui';
import { useGarageRefresh } from '../../hooks/garage/useGarageRefresh';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import {
  selectCanAddCar,
  selectCars,
  selectCarSummaries,
} from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { formatCount, joinDetails } from '../../utils/text';

export function GarageScreen() {
  const navigation = useNavigation();
  const requirePremium = usePremiumGate();
  const refreshGarage = useGarageRefresh();
  const cars = useAppSelector(selectCars);
  const modCount = useAppSelector(selectCarSummaries).reduce((sum, car) => sum + car.modCount, 0);
  const canAddCar = useAppSelector(selectCanAddCar);
  const hasCars = cars.length > 0;

  const openCarForm = () => navigation.navigate('CarForm', {});
  const addCar = () => (canAddCar ? openCarForm() : requirePremium('garage', openCarForm));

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
      <SyncBanners />
      <ScrollContent onRefresh={refreshGarage}>
        {cars.map(car => (
          <GarageCarCard key={car.id} car={car} />
        ))}
        {!hasCars && <GaragePlaceholder onAddCar={addCar} onRetry={refreshGarage} />}
      </ScrollContent>
    </Screen>
  );
}
