import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  /** The raw value. The token holds its SHA-256 hash. */
  nonce: string;
  authorizationCode?: string;
}

export interface AppleButtonProps {
  color: 'black' | 'white';
  height: number;
  cornerRadius: number;
  onPress(): void;
}

export interface AppleSignInService {
  /** False on Android. */
  isAvailable: boolean;
  /** Opens Apple's sheet. Resolves to null if the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
  Button: ComponentType<AppleButtonProps>;
}
