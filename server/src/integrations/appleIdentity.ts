import { z } from 'zod';

export const appleIdentityConfigSchema = z.object({});

export type AppleIdentity = object;

export function createAppleIdentity(_config: object): AppleIdentity {
  return {};
}
