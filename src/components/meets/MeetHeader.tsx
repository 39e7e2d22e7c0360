import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMeetMenus } from '../../hooks/meets/useMeetMenus';
import type { Meet } from '../../services/api/generated/endpoints';
import { createThemedStyles, size, spacing, useTheme } from '../../theme';
import { VerticalFade } from '../artwork/Gradients';
import { FloatingHeader, IconButton, Text } from '../ui';

/** Scroll offsets: the bar is opaque before the content reaches it, and its title follows the heading. */
const BAR_FADE_RANGE = [24, 72];
const TITLE_FADE_RANGE = [120, 160];

/** Floats over the map, and becomes an opaque bar as the content scrolls under it. */
export function MeetHeader({
  meet,
  scrollOffset,
}: {
  meet: Meet;
  scrollOffset: SharedValue<number>;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { showShareMenu, showOptionsMenu } = useMeetMenus(meet);
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.value, BAR_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.value, TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <>
      <View style={styles.backdrop} aria-hidden>
        <VerticalFade
          color={colors.background}
          opacities={[0.9, 0.6, 0]}
          style={{ height: insets.top * 1.5 }}
        />
        <Animated.View style={[styles.bar, { paddingTop: insets.top }, barStyle]}>
          <Animated.View style={[styles.title, titleStyle]}>
            <Text variant="section" numberOfLines={1}>
              {meet.title}
            </Text>
          </Animated.View>
        </Animated.View>
      </View>
      <FloatingHeader
        actions={
          <>
            <IconButton
              variant="overlay"
              icon="share-outline"
              label="Share"
              onPress={showShareMenu}
            />
            <IconButton
              variant="overlay"
              icon="ellipsis-horizontal"
              label="More options"
              onPress={showOptionsMenu}
            />
          </>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: {
    height: size.header,
    justifyContent: 'center',
    paddingLeft: spacing.lg + size.touchTarget + spacing.md,
    paddingRight: spacing.lg + 2 * (size.touchTarget + spacing.sm),
  },
}));
