import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Build } from '../../hooks/garage/useBuild';
import { useCarMenu } from '../../hooks/garage/useCarMenu';
import { createThemedStyles } from '../../theme';
import { formatCarName } from '../../utils/carName';
import { FloatingHeader, IconButton, LightStatusBar, ScreenHeader } from '../ui';

interface BuildHeaderProps {
  build: Build;
  isSolid: boolean;
  /** Shown under the solid header. */
  children?: ReactNode;
}

/** Floats over the gallery, and turns solid once the gallery has scrolled away. */
export function BuildHeader({ build, isSolid, children }: BuildHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const openMenu = useCarMenu(build);
  const { car, owner, photoUrlsById } = build;
  const hasPhotos = Boolean(photoUrlsById[car.id]?.length);
  const menuButton = (
    <IconButton
      variant={isSolid ? 'neutral' : 'overlay'}
      icon="ellipsis-horizontal"
      label="Car options"
      onPress={openMenu}
    />
  );

  if (isSolid) {
    return (
      <View style={[styles.solidHeader, { paddingTop: insets.top }]}>
        <ScreenHeader title={formatCarName(car)} actions={menuButton} />
        {children}
      </View>
    );
  }
  return (
    <>
      {hasPhotos && <LightStatusBar />}
      <FloatingHeader
        actions={
          <>
            {!owner && (
              <IconButton
                variant="overlay"
                icon="camera-outline"
                label="Photos"
                onPress={() => navigation.navigate('CarPhotos', { carId: car.id })}
              />
            )}
            {menuButton}
          </>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  solidHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
