import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Existing ids by field name, so that a request gets past the lookup of its record. */
export type KnownIds = Record<string, string[]>;

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

const invalidValue = fc.constantFrom<unknown>(
  undefined,
  null,
  true,
  [],
  {},
  [[null]],
  { toString: 1 },
  '',
  ' ',
  'a\0b',
  'a\ud800b',
  "'; --",
  '%_\\',
  'x'.repeat(6000),
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  5e-324,
  '2027-02-30',
  '0000-01-01',
  '2027-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  Buffer.from('2027-02-30T00:00:00Z not-an-id').toString('base64url'),
  '00000000-0000-4000-8000-000000000000',
);

function createStringArbitrary(
  schema: JsonSchema,
  fieldName: string,
  knownIds: KnownIds,
): fc.Arbitrary<string> {
  switch (schema.format) {
    case 'uuid':
      return knownIds[fieldName]?.length
        ? fc.constantFrom(...knownIds[fieldName])
        : fc.uuid({ version: 4 });
    case 'date':
      return fc.constantFrom('1800-01-01', '2026-05-01');
    case 'date-time':
      return fieldName === 'endAt'
        ? fc.constant('2027-01-09T18:00:00Z')
        : fc.constantFrom(
            '2027-01-09T14:01:00Z',
            '2027-01-09T08:02:00-06:00',
            '1800-01-01T00:00:00Z',
          );
    default:
      if (fieldName === 'currency') {
        return fc.constant('USD');
      }
      return schema.pattern && schema.format !== 'email'
        ? fc.stringMatching(new RegExp(schema.pattern))
        : fc.constant('driver@example.com');
  }
}

function createValidArbitrary(
  schema: JsonSchema,
  fieldName: string,
  knownIds: KnownIds,
): fc.Arbitrary<unknown> {
  const createChild = (child: unknown, name = fieldName) =>
    createInputArbitrary(child as JsonSchema, knownIds, name);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (schema.$ref) {
    return createValidArbitrary(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)!],
      fieldName,
      knownIds,
    );
  }
  if (alternatives) {
    return fc.oneof(
      ...alternatives.map(alternative => createValidArbitrary(alternative, fieldName, knownIds)),
    );
  }
  if (schema.enum || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  switch ([schema.type].flat()[0]) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(
        ([name, child]) => [name, createChild(child, name)] as const,
      );
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(createChild(schema.items), { minLength: schema.minItems, maxLength: 3 });
    case 'integer':
      return fc.integer({
        min: schema.minimum ?? 0,
        max: schema.maximum ?? Number.MAX_SAFE_INTEGER,
      });
    case 'number':
      return fc.double({ min: schema.minimum, max: schema.maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return createStringArbitrary(schema, fieldName, knownIds);
  }
}

/** Values that follow `schema`, except that about one node in eight is invalid. */
export function createInputArbitrary(
  schema: JsonSchema,
  knownIds: KnownIds,
  fieldName = '',
): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 7, arbitrary: createValidArbitrary(schema, fieldName, knownIds) },
    { weight: 1, arbitrary: invalidValue },
  );
}
