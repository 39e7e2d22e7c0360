import { View } from 'react-native';
import type { LocalMedia } from '../../platform/media';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { Icon, PressableScale } from '../ui';
import { InlineVideo } from './InlineVideo';
import { Photo } from './Photo';

const TILE_SIZE = 104;

/** `uri` is a local uri or a server media url. Without `type` the item is a photo. */
type TrayItem = Pick<LocalMedia, 'uri'> & Partial<LocalMedia>;

interface MediaTrayProps<Item> {
  items: Item[];
  onRemove(item: Item): void;
  /** Omit it when the tray is full. */
  onAdd?(): void;
  addLabel?: string;
}

/** The attachments of a form. */
export function MediaTray<Item extends TrayItem>({
  items,
  onRemove,
  onAdd,
  addLabel = 'Add photos',
}: MediaTrayProps<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.tray}>
      {items.map((item, index) => (
        <View key={item.uri}>
          {item.type === 'video' ? (
            <InlineVideo
              source={item.uri}
              durationSeconds={item.durationSeconds ?? null}
              style={styles.video}
            />
          ) : (
            <Photo
              source={item.uri}
              isThumbnail
              gallery={items.map(({ uri }) => uri)}
              style={styles.tile}
            />
          )}
          <PressableScale
            aria-label={`Remove attachment ${index + 1}`}
            onPress={() => onRemove(item)}
            style={styles.removeTarget}
          >
            <View style={styles.removeIcon}>
              <Icon name="close" size={16} color="onMedia" />
            </View>
          </PressableScale>
        </View>
      ))}
      {onAdd && (
        <PressableScale
          aria-label={addLabel}
          onPress={() => onAdd()}
          style={[styles.tile, styles.addTile]}
        >
          <Icon name="camera-outline" size={26} color="accent" />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tray: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.field },
  video: { width: 256, height: 160, borderRadius: radius.field },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.scrim },
}));
