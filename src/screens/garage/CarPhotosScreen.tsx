import { StyleSheet, View } from 'react-native';
import { PhotoTile } from '../../components/garage/PhotoTile';
import { SyncBanners } from '../../components/garage/SyncBanners';
import { Button, EmptyState, Screen, ScreenHeader, ScrollContent, Text } from '../../components/ui';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import type { RootStackScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/generated/limits';
import { selectCar, selectPhotos } from '../../store/garage/garageSelectors';
import { addPhotos } from '../../store/garage/photoEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export function CarPhotosScreen({ route }: RootStackScreenProps<'CarPhotos'>) {
  const { carId } = route.params;
  const dispatch = useAppDispatch();
  const pickMedia = useMediaPicker();
  const bodyStyle = useAppSelector(state => selectCar(state, carId)?.bodyStyle);
  const photos = useAppSelector(state => selectPhotos(state, carId));
  const photoUrls = photos.map(photo => photo.url);
  const remainingCount = LIMITS.photosPerCar - photos.length;

  function pickPhotos(): void {
    pickMedia({
      maxPhotoCount: remainingCount,
      onPick: items => dispatch(addPhotos({ carId, modId: null }, items)),
    });
  }

  return (
    <Screen
      footer={
        <Button
          icon="camera-outline"
          label="Add photos"
          disabled={remainingCount <= 0}
          onPress={pickPhotos}
        />
      }
    >
      <ScreenHeader title="Photos" />
      <SyncBanners recordId={carId} />
      <ScrollContent>
        {photos.length === 0 ? (
          <EmptyState
            bodyStyle={bodyStyle}
            title="Show it off"
            message="The first photo is this car's cover in your garage, at meets and on your profile."
          />
        ) : (
          <>
            <View style={styles.grid}>
              {photos.map((photo, index) => (
                <PhotoTile key={photo.id} photo={photo} index={index} photoUrls={photoUrls} />
              ))}
            </View>
            <Text variant="caption" color="textMuted" align="center">
              {photos.length} of {LIMITS.photosPerCar} photos
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
