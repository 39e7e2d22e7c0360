import { useState } from 'react';
import { AppleSignIn } from '../../components/auth/AppleSignIn';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { CredentialsForm, type AuthMode } from '../../components/auth/CredentialsForm';
import { SignInHero } from '../../components/auth/SignInHero';
import { LegalLinks } from '../../components/premium/LegalLinks';
import { SegmentedControl } from '../../components/ui';

const MODES: { value: AuthMode; label: string }[] = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'register', label: 'Create account' },
];

export function SignInScreen() {
  const [mode, setMode] = useState<AuthMode>('signIn');
  return (
    <AuthLayout>
      <SignInHero />
      <SegmentedControl segments={MODES} value={mode} onChange={setMode} />
      <CredentialsForm mode={mode} />
      <AppleSignIn />
      <LegalLinks />
    </AuthLayout>
  );
}
