import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** A problem that the operator must correct. Entry points print its message without a stack. */
export class StartupError extends Error {}

export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}

export const databaseConfigSchema = z.object({ DATABASE_URL: z.string().min(1) });

export const configSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  MEDIA_DIRECTORY: z.string().min(1),
  JWT_SECRET: z.string().min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;
