import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Photo } from '../media/Photo';
import { Row, Text } from '../ui';

const MAX_DOT_COUNT = 6;

function PageIndicator({ index, count }: { index: number; count: number }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.indicator} aria-hidden>
      {count > MAX_DOT_COUNT ? (
        <Text variant="tiny" color="onMedia">
          {index + 1} / {count}
        </Text>
      ) : (
        Array.from({ length: count }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
        ))
      )}
    </Row>
  );
}

/** Photos to swipe through. It fills its parent, which must be as wide as the window. */
export function PhotoPager({ photoUrls, height }: { photoUrls: string[]; height: number }) {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const photoCount = photoUrls.length;

  return (
    <>
      <FlatList
        data={photoUrls}
        keyExtractor={url => url}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_urls, index) => ({ index, length: width, offset: width * index })}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        style={StyleSheet.absoluteFill}
        renderItem={({ item, index }) => (
          <Photo
            source={item}
            gallery={photoUrls}
            label={`Photo ${index + 1} of ${photoCount}`}
            style={{ width, height }}
          />
        )}
      />
      {photoCount > 1 && (
        <PageIndicator index={Math.min(pageIndex, photoCount - 1)} count={photoCount} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    zIndex: 1,
    right: spacing.lg,
    bottom: spacing.md,
    minHeight: 20,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.round,
    opacity: 0.5,
    backgroundColor: colors.onMedia,
  },
  currentDot: { width: 18, opacity: 1 },
}));
