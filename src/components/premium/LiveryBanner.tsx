import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { VerticalFade } from '../artwork/Gradients';
import { getLivery, LiveryArtwork } from './LiveryArtwork';

interface LiveryBannerProps {
  liveryId: string | null;
  height: number;
}

/** The top of a profile. Its upper edge is darkened for a light status bar. */
export function LiveryBanner({ liveryId, height }: LiveryBannerProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { height }]} aria-hidden>
      <LiveryArtwork livery={getLivery(liveryId)} />
      <VerticalFade color={colors.mediaBackground} opacities={[0.55, 0.2, 0, 0]} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { width: '100%', overflow: 'hidden' } });
