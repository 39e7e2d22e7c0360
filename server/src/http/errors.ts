import { z } from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.output<typeof errorBodySchema>;

interface HttpErrorDetails {
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fieldErrors: this.details.fieldErrors };
  }
}

/** A missing record and a hidden one get the same response. */
export class NotFoundError extends HttpError {
  constructor(recordType: string, id: string) {
    super(404, `${recordType}_not_found`, `${recordType} ${id} does not exist or is not visible`);
  }
}

export class FieldError extends HttpError {
  constructor(field: string, code: string, message: string, status = 422) {
    super(status, code, message, { fieldErrors: { [field]: message } });
  }
}

/** Parses `input`, or throws a 422 that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const entries = result.error.issues.map(issue => [issue.path.join('.') || 'body', issue.message]);
  const message = entries.map(entry => entry.join(': ')).join('; ');
  throw new HttpError(422, 'validation_failed', message, {
    fieldErrors: Object.fromEntries(entries),
  });
}
