import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { CLUB_COVERS } from '../../theme/feed';
import { selectVariant } from '../../utils/variants';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow, VerticalFade } from '../artwork/Gradients';

/** A drawn line-up of cars, the same for a club on every phone. */
export function ClubCover({ clubId }: { clubId: string }) {
  const { colors } = useTheme();
  const { backdrop, left, center, right } = selectVariant(CLUB_COVERS, clubId);
  return (
    <View style={[styles.cover, { backgroundColor: backdrop }]} aria-hidden>
      <VerticalFade color={colors.mediaBackground} opacities={[0, 0.25, 0.8]} />
      <Glow color={colors.onMedia} opacity={0.25} />
      <View style={[styles.rearCar, styles.leftCar]}>
        <CarArtwork {...left} />
      </View>
      <View style={[styles.rearCar, styles.rightCar]}>
        <CarArtwork {...right} />
      </View>
      <View style={styles.centerCar}>
        <CarArtwork {...center} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.7, overflow: 'hidden' },
  rearCar: { position: 'absolute', bottom: '34%', width: '46%' },
  leftCar: { left: '-4%' },
  rightCar: { right: '-4%' },
  centerCar: { position: 'absolute', bottom: '5%', left: '18%', width: '64%' },
});
