import { Icon, PressableScale, Row, Text } from '../../src/components/ui';
import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignInService,
} from '../../src/platform/appleSignIn';

export function FakeAppleButton({ color, height, cornerRadius, onPress }: AppleButtonProps) {
  const contentColor = color === 'white' ? 'onBrightFill' : 'onPrimary';
  return (
    <PressableScale
      onPress={onPress}
      style={{ backgroundColor: color, borderRadius: cornerRadius }}
    >
      <Row justify="center" gap="sm" style={{ height }}>
        <Icon name="logo-apple" color={contentColor} />
        <Text variant="button" color={contentColor}>
          Sign in with Apple
        </Text>
      </Row>
    </PressableScale>
  );
}

export class FakeAppleSignIn implements AppleSignInService {
  isAvailable = true;
  /** Null stands for a user who cancels. */
  credential: AppleCredential | null = { identityToken: 'identity-token', nonce: 'nonce' };
  readonly Button = FakeAppleButton;

  async requestCredential(): Promise<AppleCredential | null> {
    return this.credential;
  }
}
