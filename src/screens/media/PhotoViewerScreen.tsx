import { useCallback, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  useImageResolution,
  type GalleryRefType,
  type PanGestureEvent,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import { IconButton, LightStatusBar, Row, Text } from '../../components/ui';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { RootStackScreenProps } from '../../navigation/types';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';

const DISMISS_DISTANCE = 100;
const MAX_SCALE = 4;

function ViewerImage({ source }: { source: string }) {
  const uri = useMediaUri(source);
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const { resolution, error } = useImageResolution({ uri });

  if (error) {
    return <Text color="onMedia">Couldn't load this photo.</Text>;
  }
  return resolution ? (
    <Image
      source={{ uri }}
      aria-label="Full-screen photo"
      accessibilityIgnoresInvertColors
      style={fitContainer(resolution.width / resolution.height, windowSize)}
    />
  ) : (
    <ActivityIndicator aria-label="Loading" color={colors.onMedia} />
  );
}

const renderImage = (source: string) => <ViewerImage source={source} />;

export function PhotoViewerScreen({
  navigation: { goBack },
  route,
}: RootStackScreenProps<'PhotoViewer'>) {
  const { sources, index: initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  // A state, because the gallery reports a released pull on every frame of its animation.
  const [isDismissed, setIsDismissed] = useState(false);

  useEffect(() => {
    if (isDismissed) {
      goBack();
    }
  }, [isDismissed, goBack]);

  const handleVerticalPull = useCallback(({ translateY, released }: VerticalPullOptions) => {
    'worklet';
    if (released && translateY > DISMISS_DISTANCE) {
      scheduleOnRN(setIsDismissed, true);
    }
  }, []);

  // The gallery recognizes a pull by its starting velocity. Without one, it reports a swipe or a pan.
  function dismissUnlessZoomed(): void {
    if (galleryRef.current?.getState().scale === 1) {
      setIsDismissed(true);
    }
  }

  function handlePanEnd({ translationX, translationY }: PanGestureEvent): void {
    if (translationY > Math.max(DISMISS_DISTANCE, Math.abs(translationX))) {
      dismissUnlessZoomed();
    }
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Gallery
        ref={galleryRef}
        data={sources}
        initialIndex={initialIndex}
        maxScale={MAX_SCALE}
        keyExtractor={source => source}
        renderItem={renderImage}
        onIndexChange={setIndex}
        onVerticalPull={handleVerticalPull}
        onSwipe={direction => direction === 'down' && dismissUnlessZoomed()}
        onPanEnd={handlePanEnd}
      />
      <Row justify="space-between" padding="lg" style={[styles.header, { top: insets.top }]}>
        <IconButton variant="overlay" icon="close" label="Close photo" onPress={goBack} />
        {sources.length > 1 && (
          <Text variant="label" color="onMedia" style={styles.counter}>
            {index + 1} of {sources.length}
          </Text>
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
}));
