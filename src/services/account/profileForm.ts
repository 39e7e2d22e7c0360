import { z } from 'zod';
import { LIMITS } from '../api/generated/limits';
import { createNameRule, createTextRule } from '../formRules';

export const HANDLE_HINT = `Use ${LIMITS.handleMinLength} to ${LIMITS.handleMaxLength} letters, numbers or underscores.`;

export function normalizeHandle(text: string): string {
  return text.trim().toLowerCase().replace(/^@/, '');
}

export const handleRule = z
  .string()
  .overwrite(normalizeHandle)
  .regex(new RegExp(`^\\w{${LIMITS.handleMinLength},${LIMITS.handleMaxLength}}$`), HANDLE_HINT);

export const profileFormSchema = z.object({
  /** The stored avatar's url, the uri of a picked photo, or null for none. */
  avatarSource: z.string().nullable(),
  displayName: createNameRule('Enter a name.'),
  handle: handleRule,
  bio: createTextRule(LIMITS.bioLength),
});

export type ProfileFormValues = z.output<typeof profileFormSchema>;
