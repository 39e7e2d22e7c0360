import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Screen } from './Screen';

/** A screen that shrinks above the keyboard, so that its list and its closing ActionBar stay in view. */
export function KeyboardScreen({
  children,
  isFullBleed,
}: {
  children: ReactNode;
  isFullBleed?: boolean;
}) {
  const insets = useSafeAreaInsets();
  // Negative, so that the keyboard covers the ActionBar's padding for the home indicator.
  const offset = Math.min(0, spacing.md - insets.bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={styles.container}
    >
      <Screen isFullBleed={isFullBleed}>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
