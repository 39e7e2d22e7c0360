import { View } from 'react-native';
import type { GaragePhoto } from '../../services/api/generated/endpoints';
import { retryChanges } from '../../store/garage/failedChanges';
import { selectSyncStatus } from '../../store/garage/garageSelectors';
import { getKeptUri } from '../../store/garage/garageWrite';
import { movePhoto, removePhoto } from '../../store/garage/photoEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Photo } from '../media/Photo';
import { IconButton, Row, Text, useDialogs, useToast, type MenuItem } from '../ui';
import { SyncBadge } from './SyncBadge';

interface PhotoTileProps {
  photo: GaragePhoto;
  index: number;
  /** The whole gallery, in order. */
  photoUrls: string[];
}

/** One photo of a car's gallery, with the menu that reorders or removes it. */
export function PhotoTile({ photo, index, photoUrls }: PhotoTileProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showMenu } = useDialogs();
  const { showToast } = useToast();
  const hasFailed = useAppSelector(state => selectSyncStatus(state, photo.id) === 'failed');
  const isCover = index === 0;
  const label = `Photo ${index + 1}`;

  function handleRemoval(): void {
    const restorePhoto = dispatch(removePhoto(photo.id));
    showToast('Photo removed.', { label: 'Undo', onPress: restorePhoto });
  }

  function openMenu(): void {
    const moveTo = (targetIndex: number) => () => dispatch(movePhoto(photo, targetIndex));
    const items: (MenuItem | false)[] = [
      hasFailed && {
        label: 'Retry',
        icon: 'refresh',
        onPress: () => dispatch(retryChanges([photo.id])),
      },
      !isCover && { label: 'Make cover', icon: 'star-outline', onPress: moveTo(0) },
      index > 1 && { label: 'Move earlier', icon: 'arrow-back', onPress: moveTo(index - 1) },
      index < photoUrls.length - 1 && {
        label: 'Move later',
        icon: 'arrow-forward',
        onPress: moveTo(index + 1),
      },
      {
        label: getKeptUri(photo) && !hasFailed ? 'Cancel upload' : 'Remove photo',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: handleRemoval,
      },
    ];
    showMenu(
      label,
      items.filter(item => item !== false),
    );
  }

  return (
    <View style={[styles.tile, isCover && styles.coverTile]}>
      <Photo
        source={photo.url}
        isThumbnail={!isCover}
        gallery={photoUrls}
        label={label}
        style={styles.photo}
      />
      <Row gap="xs" style={styles.badges}>
        {isCover && (
          <Text variant="overline" color="onPrimary" style={styles.coverBadge}>
            Cover
          </Text>
        )}
        <SyncBadge recordId={photo.id} />
      </Row>
      <IconButton
        variant="overlay"
        icon="ellipsis-horizontal"
        label={`${label} options`}
        onPress={openMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: '50%', padding: spacing.xs },
  coverTile: { width: '100%' },
  photo: { aspectRatio: 3 / 2, borderRadius: radius.card },
  badges: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
  coverBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
