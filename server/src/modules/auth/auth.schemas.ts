import { z } from 'zod';
import { LIMITS } from '../../limits.ts';
import { meSchema } from '../me/me.schemas.ts';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
const passwordSchema = z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength);

export const registrationSchema = z.object({ email: emailSchema, password: passwordSchema });
export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.passwordMaxLength),
});
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(200),
  authorizationCode: z.string().min(1).max(1000).optional(),
});

export const resetRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'must be six digits'),
  password: passwordSchema,
});
export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: passwordSchema,
});

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: meSchema })
  .meta({ id: 'Session' });

export type Credentials = z.output<typeof credentialsSchema>;
export type AppleSignIn = z.output<typeof appleSignInSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type Session = z.output<typeof sessionSchema>;
