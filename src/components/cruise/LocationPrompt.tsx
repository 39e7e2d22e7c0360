import { useLocationWatch } from '../../hooks/useLocationWatch';
import { selectLocationPermission } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../ui';

function PermissionRequest() {
  const { permission, enableLocation } = useLocationWatch();
  return permission === 'denied' ? (
    <Banner
      icon="location-outline"
      message="Location is off, so the other drivers can't see you."
      actions={[{ label: 'Turn on', onPress: enableLocation }]}
    />
  ) : null;
}

/** Asks for the location permission, and explains a refusal. Once granted, it watches nothing. */
export function LocationPrompt() {
  return useAppSelector(selectLocationPermission) === 'granted' ? null : <PermissionRequest />;
}
