import { CollectionGrid } from '../../components/spots/CollectionGrid';
import {
  Button,
  IconButton,
  LoadingScreen,
  OfflineBanner,
  Row,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { useCollection } from '../../hooks/spots/useCollection';
import type { RootStackScreenProps } from '../../navigation/types';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { radius, size } from '../../theme';

const skeleton = (
  <>
    <Skeleton height={208} borderRadius={radius.card} />
    <Skeleton height={size.chip} width="62%" borderRadius={radius.round} />
    <Row justify="space-between">
      <Skeleton height={164} width="48.5%" borderRadius={radius.card} />
      <Skeleton height={164} width="48.5%" borderRadius={radius.card} />
    </Row>
  </>
);

export function CollectionScreen({ route, navigation }: RootStackScreenProps<'Collection'>) {
  const myId = useAppSelector(selectMe).id;
  const ownerId = route.params.userId ?? myId;
  const isMine = ownerId === myId;
  const { collection, error, refetch } = useCollection(ownerId);

  if (!collection) {
    return (
      <LoadingScreen
        title={isMine ? 'My collection' : 'Collection'}
        error={error}
        onRetry={refetch}
        skeleton={skeleton}
      />
    );
  }
  return (
    <Screen
      footer={
        isMine && (
          <Button
            icon="camera"
            label="Spot a car"
            onPress={() => navigation.navigate('SpotCamera')}
          />
        )
      }
    >
      <ScreenHeader
        title={isMine ? 'My collection' : `${collection.owner.displayName}'s collection`}
        actions={
          <IconButton
            icon="trophy-outline"
            label="Leaderboard"
            onPress={() => navigation.navigate('Leaderboard')}
          />
        }
      />
      <OfflineBanner />
      <CollectionGrid collection={collection} onRefresh={refetch} />
    </Screen>
  );
}
