import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Car } from '../../services/api/generated/endpoints';
import { createThemedStyles, PALETTES, size, spacing, useTheme } from '../../theme';
import { formatCarName } from '../../utils/carName';
import { joinDetails } from '../../utils/text';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow, VerticalFade } from '../artwork/Gradients';
import { Text } from '../ui';
import { PhotoPager } from './PhotoPager';

/** Darkens a photo behind the status bar and behind the name. */
const PHOTO_FADE_OPACITIES = [0.55, 0.1, 0, 0.15, 0.65, 0.95];

interface CarHeroProps {
  car: Car;
  photoUrls: string[];
  height: number;
}

/** The car's name over its gallery, or under its drawing. */
export function CarHero({ car, photoUrls, height }: CarHeroProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasPhotos = photoUrls.length > 0;
  const textColor = hasPhotos ? 'onMedia' : 'text';

  return (
    <View style={[styles.hero, { minHeight: height, paddingTop: insets.top + size.touchTarget }]}>
      {hasPhotos ? (
        <>
          <PhotoPager photoUrls={photoUrls} height={height} />
          <VerticalFade color={PALETTES.dark.background} opacities={PHOTO_FADE_OPACITIES} />
        </>
      ) : (
        <>
          <Glow color={colors.artworkGlow} />
          <VerticalFade color={colors.background} opacities={[0, 0, 0, 1]} />
          <View style={styles.artwork}>
            <CarArtwork bodyStyle={car.bodyStyle} paint={car.paint} width="84%" />
          </View>
        </>
      )}
      <View style={styles.caption}>
        <Text role="heading" variant="title" color={textColor} numberOfLines={2}>
          {formatCarName(car)}
        </Text>
        <Text color={textColor} numberOfLines={1} style={styles.details}>
          {joinDetails(car.year, car.trim)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { justifyContent: 'flex-end', backgroundColor: colors.artworkBackdrop },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, pointerEvents: 'none' },
  // The margin leaves room for the page indicator.
  details: { marginRight: 96, opacity: 0.8 },
}));
