import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import type { ViewfinderHandle } from '../../platform/camera';
import { useServices } from '../../platform/services';
import { createThemedStyles, spacing } from '../../theme';
import { BackButton, Column, IconButton, LightStatusBar, Row, Text, useToast } from '../ui';
import { FramingGuide } from './FramingGuide';
import { LocationDeniedBanner } from './LocationDeniedBanner';
import { ShutterButton } from './ShutterButton';

interface SpotCameraProps {
  onCapture(photoUri: string): void;
  onError(error: Error): void;
}

export function SpotCamera({ onCapture, onError }: SpotCameraProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { camera, haptics, crashReporter } = useServices();
  const { showToast } = useToast();
  const isActive = useIsScreenActive();
  // Watching from here has a fix ready by the time that the photo is taken.
  const location = useLocationWatch();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  async function capturePhoto(): Promise<void> {
    if (!viewfinderRef.current) {
      return;
    }
    setIsCapturing(true);
    haptics.playPattern('selection');
    try {
      onCapture(await viewfinderRef.current.capturePhoto({ isFlashOn }));
    } catch (error) {
      crashReporter.reportError(error);
      showToast("Couldn't take the photo. Try again.");
    } finally {
      setIsCapturing(false);
    }
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <camera.Viewfinder
        ref={viewfinderRef}
        isActive={isActive}
        onStart={() => setHasStarted(true)}
        onError={onError}
      />
      <FramingGuide />
      <Row justify="space-between" style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
        <BackButton icon="close" variant="overlay" />
        <Text role="heading" variant="section" color="onMedia">
          Spot a car
        </Text>
        <IconButton
          variant={isFlashOn ? 'primary' : 'overlay'}
          icon={isFlashOn ? 'flash' : 'flash-off'}
          label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </Row>
      <Column gap="md" style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.lg }]}>
        {location.permission === 'denied' ? (
          <LocationDeniedBanner onEnable={location.enableLocation} />
        ) : (
          <Text variant="label" color="onMedia" align="center">
            Frame the whole car. Never while driving.
          </Text>
        )}
        <Row justify="center">
          <ShutterButton isBusy={!hasStarted || isCapturing} onPress={capturePhoto} />
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  topBar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.scrim,
  },
  bottomBar: { padding: spacing.lg, backgroundColor: colors.scrim },
}));
