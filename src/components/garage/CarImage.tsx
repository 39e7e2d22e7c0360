import { View } from 'react-native';
import type { CarSummary } from '../../services/api/generated/endpoints';
import { createThemedStyles, useTheme } from '../../theme';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';
import { MediaImage } from '../media/MediaImage';

interface CarImageProps {
  car: Pick<CarSummary, 'bodyStyle' | 'paint'> & { coverPhotoUrl?: string | null };
  height: number;
}

const MAX_THUMBNAIL_HEIGHT = 130;

/** A car's cover photo, over a drawing in its body style and paint that shows if no photo loads. */
export function CarImage({ car, height }: CarImageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.backdrop, { height }]}>
      <Glow color={colors.artworkGlow} />
      <View style={[styles.artwork, { maxWidth: height * 2.4 }]}>
        <CarArtwork bodyStyle={car.bodyStyle} paint={car.paint} />
      </View>
      {car.coverPhotoUrl ? (
        <MediaImage source={car.coverPhotoUrl} isThumbnail={height <= MAX_THUMBNAIL_HEIGHT} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.artworkBackdrop,
  },
  artwork: { width: '86%' },
}));
