import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { CLUB_COVERS, type ClubCoverDesign } from '../../theme/clubs';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow, VerticalFade } from '../artwork/Gradients';

/** The last digits of a UUID are random, so they spread clubs evenly over the designs. */
function getCoverDesign(clubId: string): ClubCoverDesign {
  return CLUB_COVERS[parseInt(clubId.slice(-4), 16) % CLUB_COVERS.length] ?? CLUB_COVERS[0];
}

/** A drawn line-up of cars, the same for a club on every phone. */
export function ClubCover({ clubId }: { clubId: string }) {
  const { colors } = useTheme();
  const { backdrop, left, center, right } = getCoverDesign(clubId);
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
