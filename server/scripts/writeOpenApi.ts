import { writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { errorBodySchema } from '../src/http/errors.ts';
import { getSuccessStatus, type Route } from '../src/http/route.ts';
import { LIMITS } from '../src/limits.ts';
import { clientEvents, routes } from '../src/modules/index.ts';
import { serverEventSchemas } from '../src/realtime/serverEvents.ts';

const componentSchemas: Record<string, unknown> = {};

/** Converts `schema` to JSON Schema, and moves each subschema that has an id to the components. */
function convertSchema(schema: z.ZodType): z.core.JSONSchema.JSONSchema {
  const { properties, $defs } = z.toJSONSchema(z.object({ schema }), { io: 'input' });
  Object.assign(componentSchemas, $defs);
  return properties?.schema as z.core.JSONSchema.JSONSchema;
}

function describeContent(schema: z.ZodType, mediaType = 'application/json'): object {
  return { [mediaType]: { schema: convertSchema(schema) } };
}

function describeParameters(
  location: 'path' | 'query',
  objectSchema: z.ZodType = z.object({}),
): object[] {
  const { properties = {}, required = [] } = convertSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeRequestBody({ body, multipartBody }: Route): object | undefined {
  if (multipartBody) {
    return { required: true, content: describeContent(multipartBody, 'multipart/form-data') };
  }
  return body && { required: true, content: describeContent(body) };
}

function describeOperation(route: Route): object {
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.tags,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: describeRequestBody(route),
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: route.response && describeContent(route.response),
      },
      '4XX': { description: 'Refusal', content: describeContent(errorBodySchema) },
    },
  };
}

const paths: Record<string, object> = {};
for (const route of routes) {
  paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
}

// No path references these components. Each maps a socket event's name to a payload.
componentSchemas.ServerEventPayloads = convertSchema(z.object(serverEventSchemas));
componentSchemas.ClientEventPayloads = convertSchema(
  z.object(Object.fromEntries(clientEvents.map(event => [event.name, event.payload]))),
);
componentSchemas.ClientEventResults = convertSchema(
  z.object(
    Object.fromEntries(clientEvents.map(event => [event.name, event.result ?? z.object({})])),
  ),
);

const openApiDocument = {
  openapi: '3.1.0',
  info: { title: 'Hoodpin API', version: '1.0.0' },
  'x-limits': LIMITS,
  paths,
  components: {
    securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    schemas: componentSchemas,
  },
};

const json = JSON.stringify(openApiDocument, null, 2).replaceAll(
  '#/$defs/',
  '#/components/schemas/',
);
await writeFile(new URL('../openapi.json', import.meta.url), `${json}\n`);
