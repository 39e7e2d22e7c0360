import { CruiseLobby } from '../../components/cruise/CruiseLobby';
import { CruiseRecap } from '../../components/cruise/CruiseRecap';
import { LiveCruise } from '../../components/cruise/LiveCruise';
import { LoadingScreen } from '../../components/ui';
import { useConvoy } from '../../hooks/cruise/useConvoy';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetCruiseQuery, type Cruise } from '../../services/api/generated/endpoints';
import { selectCurrentCruise } from '../../store/cruise/cruiseSlice';
import { useAppSelector } from '../../store/hooks';

function CurrentCruise({ cruise }: { cruise: Cruise }) {
  const convoy = useConvoy();
  return convoy ? <LiveCruise convoy={convoy} /> : <CruiseLobby cruise={cruise} />;
}

/** If the response is a cruise that has not ended, the store makes it the current one. */
function FetchedCruise({ cruiseId }: { cruiseId: string }) {
  const { currentData: cruise, error, refetch } = useGetCruiseQuery({ cruiseId });
  if (cruise?.status !== 'ended' || isAccessError(error)) {
    return <LoadingScreen title="Cruise" error={error} onRetry={refetch} />;
  }
  return <CruiseRecap cruise={cruise} />;
}

/** One cruise in each of its stages: the lobby, the live view, then the recap. */
export function CruiseDetailScreen({ route }: RootStackScreenProps<'CruiseDetail'>) {
  const { cruiseId } = route.params;
  const currentCruise = useAppSelector(selectCurrentCruise);
  return currentCruise?.id === cruiseId ? (
    <CurrentCruise cruise={currentCruise} />
  ) : (
    <FetchedCruise cruiseId={cruiseId} />
  );
}
