import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Logo } from '../artwork/Logo';
import { Row, Screen, Text } from '../ui';

/** Keeps the submit button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 220;

export function AuthLayout({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: spacing.md,
          padding: spacing.xl,
          paddingBottom: insets.bottom + spacing.xl,
        }}
      >
        <Row gap="md" style={{ marginBottom: spacing.md }}>
          <Logo size={40} />
          <Text variant="heading">Hoodpin</Text>
        </Row>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
