import { View } from 'react-native';
import type { CarSummary } from '../../services/api/generated/endpoints';
import { createThemedStyles, useTheme } from '../../theme';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';

interface CarImageProps {
  car: Pick<CarSummary, 'bodyStyle' | 'paint'>;
  height: number;
}

/** A car drawn in its body style and paint. */
export function CarImage({ car, height }: CarImageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.backdrop, { height }]}>
      <Glow color={colors.artworkGlow} />
      <View style={[styles.artwork, { maxWidth: height * 2.4 }]}>
        <CarArtwork bodyStyle={car.bodyStyle} paint={car.paint} />
      </View>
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
