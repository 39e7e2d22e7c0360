import type { AppleSignInService } from '../appleSignIn';

export function createAppleSignIn(): AppleSignInService {
  return {};
}
