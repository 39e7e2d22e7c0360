import { HANDLE_HINT } from '../../services/account/profileForm';
import { LIMITS } from '../../services/api/generated/limits';
import type { TextFieldProps } from '../ui/TextField';

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  icon: 'mail-outline',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  ...PASSWORD_FIELD_PROPS,
  label: 'New password',
  hint: `${LIMITS.passwordMinLength} or more characters.`,
  autoComplete: 'new-password',
  returnKeyType: 'done',
} satisfies TextFieldProps;

export const HANDLE_FIELD_PROPS = {
  label: 'Handle',
  hint: HANDLE_HINT,
  icon: 'at',
  autoComplete: 'off',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextFieldProps;
