import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import type { AppleButtonProps, AppleCredential, AppleSignInService } from '../appleSignIn';

function NativeAppleButton({ color, height, cornerRadius, onPress }: AppleButtonProps) {
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={color === 'white' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={cornerRadius}
      onPress={onPress}
      style={{ height }}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce, gives its hash to Apple, and returns the raw value.
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('performRequest returned no identityToken');
    }
    return { identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export function createAppleSignIn(): AppleSignInService {
  return { isAvailable: appleAuth.isSupported, requestCredential, Button: NativeAppleButton };
}
