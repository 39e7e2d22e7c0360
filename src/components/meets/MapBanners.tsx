import { useNavigation } from '@react-navigation/native';
import type { MapMeets } from '../../hooks/meets/useMapMeets';
import { selectMe } from '../../store/account/accountSlice';
import { selectIsOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Banner, Icon, OfflineBanner, Row, Text } from '../ui';

interface MapBannersProps {
  mapMeets: MapMeets;
  isLocationDenied: boolean;
  onEnableLocation(): void;
}

function LocationBanner({ onEnableLocation }: Pick<MapBannersProps, 'onEnableLocation'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { homeCity, homeLocation } = useAppSelector(selectMe);
  return (
    <Banner
      icon="location-outline"
      message={
        homeLocation
          ? `Location is off. Showing ${homeCity ?? 'your home city'}.`
          : 'Location is off. Where do you drive?'
      }
      actions={[
        { label: 'Set city', onPress: () => navigation.navigate('HomeCity') },
        { label: 'Turn on', onPress: onEnableLocation },
      ]}
      style={styles.banner}
    />
  );
}

/** Says why the map may be incomplete or not centered on the user. */
export function MapBanners({ mapMeets, isLocationDenied, onEnableLocation }: MapBannersProps) {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const { visibleMeets, isTruncated, error, refetch } = mapMeets;
  return (
    <>
      <OfflineBanner message="You're offline. Showing saved meets." />
      {isLocationDenied && <LocationBanner onEnableLocation={onEnableLocation} />}
      {isOnline && Boolean(error) && visibleMeets.length > 0 && (
        <Banner
          message="Couldn't update the map."
          actions={[{ label: 'Retry', onPress: refetch }]}
          style={styles.banner}
        />
      )}
      {isTruncated && (
        <Row role="status" gap="sm" style={styles.hint}>
          <Icon name="search" size={15} color="background" />
          <Text variant="label" color="background">
            Zoom in to see every meet
          </Text>
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  hint: {
    ...floatingShadow,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
