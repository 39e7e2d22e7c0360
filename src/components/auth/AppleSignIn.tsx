import { useState } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../platform/services';
import { useSignInWithAppleMutation } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, size, useTheme } from '../../theme';
import { Button, Column, Row, Text, useToast } from '../ui';

/** Apple's button under an "or" divider. Renders nothing where Apple sign-in is unavailable. */
export function AppleSignIn() {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { appleSignIn } = useServices();
  const { sessions } = useRuntime();
  const { showError } = useToast();
  const [signInWithApple] = useSignInWithAppleMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);

  async function signIn(): Promise<void> {
    setIsSigningIn(true);
    try {
      const credential = await appleSignIn.requestCredential();
      if (credential) {
        await sessions.saveSession(await signInWithApple({ body: credential }).unwrap());
      }
    } catch (error) {
      showError(error);
    }
    setIsSigningIn(false);
  }

  if (!appleSignIn.isAvailable) {
    return null;
  }
  return (
    <Column gap="md">
      <Row gap="md">
        <View style={styles.rule} />
        <Text variant="caption" color="textMuted">
          or
        </Text>
        <View style={styles.rule} />
      </Row>
      {isSigningIn ? (
        <Button variant="neutral" label="Signing in" isLoading onPress={signIn} />
      ) : (
        <appleSignIn.Button
          color={isDark ? 'white' : 'black'}
          height={size.control}
          cornerRadius={radius.button}
          onPress={signIn}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
