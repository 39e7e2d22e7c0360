import { View } from 'react-native';
import type { Media } from '../../services/api/generated/endpoints';
import { createThemedStyles } from '../../theme';
import { InlineVideo } from '../media/InlineVideo';
import { Photo } from '../media/Photo';
import { Text } from '../ui';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;
const MOSAIC_PHOTO_COUNT = 3;
const MOSAIC_GAP = 2;

/** A single item keeps its shape, within limits that keep the card on one screen. */
function getAspectRatio({ width, height }: Media): number {
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/** Two photos keep their shapes side by side, because equal cells would cut a car in half. */
function PhotoPair({ media }: { media: Media[] }) {
  const styles = useStyles();
  const aspectRatios = media.map(getAspectRatio);
  const urls = media.map(item => item.url);
  return (
    <View
      style={[styles.mosaic, { aspectRatio: aspectRatios.reduce((sum, ratio) => sum + ratio) }]}
    >
      {urls.map((url, index) => (
        <Photo
          key={index}
          source={url}
          gallery={urls}
          label={`Photo ${index + 1} of 2`}
          style={{ flex: aspectRatios[index] }}
        />
      ))}
    </View>
  );
}

function PhotoMosaic({ urls }: { urls: string[] }) {
  const styles = useStyles();
  const hiddenCount = urls.length - MOSAIC_PHOTO_COUNT;
  const [firstPhoto, ...sidePhotos] = urls
    .slice(0, MOSAIC_PHOTO_COUNT)
    .map((url, index) => (
      <Photo
        key={index}
        source={url}
        gallery={urls}
        label={`Photo ${index + 1} of ${urls.length}`}
        isThumbnail={index > 0}
        style={styles.cell}
      />
    ));

  return (
    <View style={styles.mosaic}>
      <View style={styles.wideCell}>{firstPhoto}</View>
      <View style={styles.sideColumn}>
        {sidePhotos}
        {hiddenCount > 0 && (
          <View style={styles.hiddenCount}>
            <Text variant="heading" color="onMedia">{`+${hiddenCount}`}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function PostMedia({ media }: { media: Media[] }) {
  const [firstItem] = media;
  if (!firstItem) {
    return null;
  }
  if (media.length === 2) {
    return <PhotoPair media={media} />;
  }
  if (media.length > 2) {
    return <PhotoMosaic urls={media.map(item => item.url)} />;
  }
  const style = { aspectRatio: getAspectRatio(firstItem) };
  return firstItem.type === 'video' ? (
    <InlineVideo source={firstItem.url} durationSeconds={firstItem.durationSeconds} style={style} />
  ) : (
    <Photo source={firstItem.url} style={style} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mosaic: { flexDirection: 'row', gap: MOSAIC_GAP, aspectRatio: 1.7 },
  cell: { flex: 1 },
  wideCell: { flex: 2 },
  sideColumn: { flex: 1, gap: MOSAIC_GAP },
  hiddenCount: {
    position: 'absolute',
    top: '50%',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: MOSAIC_GAP / 2,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
