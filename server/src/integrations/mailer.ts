import { z } from 'zod';

export const mailerConfigSchema = z.object({});

export type Mailer = object;

export function createMailer(_config: object): Mailer {
  return {};
}
