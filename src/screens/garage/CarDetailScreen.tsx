import { BuildView } from '../../components/garage/BuildView';
import { LoadingScreen } from '../../components/ui';
import { useBuild } from '../../hooks/garage/useBuild';
import type { RootStackScreenProps } from '../../navigation/types';

export function CarDetailScreen({ route }: RootStackScreenProps<'CarDetail'>) {
  const { build, error, refetch } = useBuild(route.params.carId);

  if (!build) {
    return <LoadingScreen title="Car" error={error} onRetry={refetch} />;
  }
  return <BuildView key={build.car.id} build={build} onRefresh={refetch} />;
}
