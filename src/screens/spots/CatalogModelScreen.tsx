import { StyleSheet } from 'react-native';
import { Photo } from '../../components/media/Photo';
import { ModelCard } from '../../components/spots/ModelCard';
import { ModelSilhouette } from '../../components/spots/ModelSilhouette';
import { SpotMap } from '../../components/spots/SpotMap';
import { SpotRow } from '../../components/spots/SpotRow';
import {
  Button,
  Column,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
  usePagedItems,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { useSpotPagesInfiniteQuery } from '../../services/spots/spotLists';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

export function CatalogModelScreen({ route, navigation }: RootStackScreenProps<'CatalogModel'>) {
  const { ownerId, model } = route.params;
  const isMine = useAppSelector(selectMe).id === ownerId;
  const query = useSpotPagesInfiniteQuery({ ownerId, catalogModelId: model.id });
  const spots = usePagedItems(query);
  const photoUrls = spots?.map(spot => spot.photoUrl) ?? [];
  const [latestPhotoUrl] = photoUrls;

  return (
    <Screen
      footer={
        isMine &&
        spots?.length === 0 && (
          <Button
            icon="camera"
            label="Spot a car"
            onPress={() => navigation.navigate('SpotCamera')}
          />
        )
      }
    >
      <ScreenHeader title={model.make} />
      <OfflineBanner />
      <PagedList
        query={query}
        renderItem={({ item }) => <SpotRow spot={item} gallery={photoUrls} />}
        ListHeaderComponent={
          <Column gap="lg">
            <ModelCard model={model}>
              {latestPhotoUrl ? (
                <Photo
                  source={latestPhotoUrl}
                  gallery={photoUrls}
                  label="Latest photo"
                  style={StyleSheet.absoluteFill}
                />
              ) : (
                <ModelSilhouette model={model} width="84%" />
              )}
            </ModelCard>
            {spots && spots.length > 0 && (
              <>
                <SpotMap locations={spots} isExact={isMine} height={150} />
                <Text role="heading" variant="section">
                  Spots
                </Text>
              </>
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            title="Not spotted yet"
            message={`The first photo of one is worth ${model.points} points.`}
          />
        }
      />
    </Screen>
  );
}
