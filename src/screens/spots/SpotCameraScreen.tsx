import { useState } from 'react';
import { SpotCamera } from '../../components/spots/SpotCamera';
import { EmptyState, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { useCameraPermission } from '../../hooks/spots/useCameraPermission';
import type { RootStackScreenProps } from '../../navigation/types';
import { useServices } from '../../platform/services';

export function SpotCameraScreen({ navigation }: RootStackScreenProps<'SpotCamera'>) {
  const { links, crashReporter } = useServices();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: Error): void {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  if (permission === 'granted' && !hasFailed) {
    return (
      <SpotCamera
        onCapture={photoUri => navigation.navigate('SpotForm', { photoUri })}
        onError={handleError}
      />
    );
  }

  const settingsAction = { label: 'Open Settings', onPress: () => links.openSettings() };
  return (
    <Screen>
      <ScreenHeader title="Spot a car" backIcon="close" />
      <ScrollContent>
        {hasFailed ? (
          <EmptyState
            icon="camera-outline"
            title="The camera isn't available"
            message="Close any other app that is using it, then try again."
            action={{ label: 'Retry', icon: 'refresh', onPress: () => setHasFailed(false) }}
          />
        ) : (
          <EmptyState
            bodyStyle="supercar"
            title="Allow camera access"
            message="A spot needs a photo taken in Hoodpin. That keeps the leaderboard fair."
            action={permission === 'denied' ? settingsAction : undefined}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
