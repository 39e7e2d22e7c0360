import { Banner } from '../ui';

export function LocationDeniedBanner({ onEnable }: { onEnable(): void }) {
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      message="A spot needs your location. Only you see the exact place."
      actions={[{ label: 'Turn on', onPress: onEnable }]}
    />
  );
}
