import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ENTER_MS = 180;
const ENTER_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel that rises over a dimmed backdrop. It fills its parent. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * ENTER_DISTANCE }],
  }));

  useEffect(() => {
    progress.value = withTiming(1, { duration: ENTER_MS });
  }, [progress]);

  return (
    <View style={styles.overlay} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { marginTop: insets.top + spacing.xl }]}
        pointerEvents="box-none"
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }, panelStyle]}
        >
          <Row gap="sm">
            <Column flex>
              <Text role="heading" variant="section" numberOfLines={3}>
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label="Dismiss" onPress={onClose} />
          </Row>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet with custom content. For a menu or a confirmation, see useDialogs. */
export function Sheet({ isOpen, ...panelProps }: SheetPanelProps & { isOpen: boolean }) {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
