import { z } from 'zod';
import { formatNumber } from '../utils/locale';
import { LIMITS } from './api/generated/limits';

// The limits come from the server's OpenAPI file. These rules add the user's words.

export function createTextRule(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`);
}

export function createNameRule(emptyMessage: string): z.ZodString {
  return createTextRule(LIMITS.nameLength).min(1, emptyMessage);
}

export const longTextRule = createTextRule(LIMITS.textLength);

export const emailRule = z.string().trim().check(z.email('Enter a valid email address.'));

export const newPasswordRule = z
  .string()
  .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters.`)
  .max(LIMITS.passwordMaxLength, `Use ${LIMITS.passwordMaxLength} characters or fewer.`);
