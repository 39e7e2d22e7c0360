import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { seedDatabase } from '../../dev/seed/index.ts';
import { MAIN_HANDLE } from '../../dev/seed/members.ts';
import { getSeedUserId } from '../../dev/seed/seedContext.ts';
import { TestUser } from '../support/clients.ts';
import { connectSocket } from '../support/sockets.ts';
import { context, db } from '../support/testServer.ts';
import {
  createInputArbitrary,
  openApiDocument,
  type JsonSchema,
  type KnownIds,
} from './inputArbitraries.ts';

interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  parameters: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 25),
  endOnFailure: true,
};

const ID_QUERIES = {
  userId: 'SELECT id FROM users WHERE id <> $1 UNION ALL SELECT $1',
  memberIds: 'SELECT id FROM users WHERE id <> $1 UNION ALL SELECT $1',
  carId: 'SELECT id FROM cars WHERE owner_id = $1',
  modId: 'SELECT mods.id FROM mods JOIN cars ON cars.id = car_id WHERE owner_id = $1',
  meetId: 'SELECT id FROM meets WHERE host_id = $1',
  postId: 'SELECT id FROM posts WHERE author_id = $1',
  clubId: 'SELECT club_id AS id FROM club_members WHERE user_id = $1',
  threadId: 'SELECT thread_id AS id FROM thread_members WHERE user_id = $1',
  cruiseId: 'SELECT cruise_id AS id FROM cruise_members WHERE user_id = $1',
};

/** Deletions run last, the longest path first, so that every other operation still finds its records. */
const operations = Object.entries<Record<string, Operation>>(openApiDocument.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, operation]) => ({ ...operation, method, path }) as Operation,
    ),
  )
  .sort(
    (a, b) =>
      Number(a.method === 'delete') - Number(b.method === 'delete') ||
      b.path.length - a.path.length,
  );

const user = new TestUser(getSeedUserId(MAIN_HANDLE), MAIN_HANDLE);
const knownIds: KnownIds = {};

function createRequestArbitrary({ parameters, requestBody }: Operation) {
  const parameterValues = parameters.map(({ name, required, schema }) => {
    const value = createInputArbitrary(schema, knownIds, name);
    return required ? value : fc.option(value, { nil: undefined, freq: 2 });
  });
  const bodySchema = requestBody?.content['application/json']?.schema ?? {};
  return fc.record({
    values: fc.tuple(...parameterValues),
    body: createInputArbitrary(bodySchema, knownIds),
  });
}

function buildUrl({ path, parameters }: Operation, values: unknown[]): string {
  let url = `${path}?`;
  for (const [index, { name, in: location }] of parameters.entries()) {
    const value = values[index];
    const text = encodeURIComponent(
      (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
    );
    if (location === 'path') {
      url = url.replace(`{${name}}`, text);
    } else if (value !== undefined) {
      url += `&${name}=${text}`;
    }
  }
  return url;
}

beforeAll(async () => {
  await seedDatabase(context);
  for (const [fieldName, sql] of Object.entries(ID_QUERIES)) {
    knownIds[fieldName] = (await db.query(sql, [user.id])).rows.map(row => row.id);
  }
});

beforeEach(async () => {
  // Starts a new window of the request limit, which would otherwise answer in place of the handlers.
  vi.setSystemTime(Date.now() + 61_000);
  await user.renewSession();
});

afterAll(() => vi.useRealTimers());

it.each(
  Object.entries<JsonSchema>(openApiDocument.components.schemas.ClientEventPayloads.properties),
)('acknowledges any payload of %s without an internal error', async (eventName, schema) => {
  const socket = await connectSocket(user);
  const property = fc.asyncProperty(createInputArbitrary(schema, knownIds), async payload => {
    const result = await socket.emitWithAck(eventName, payload);

    expect(result.error?.status).not.toBe(500);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each(operations)(
  'answers any input to $operationId without an internal error',
  async operation => {
    const property = fc.asyncProperty(
      createRequestArbitrary(operation),
      async ({ values, body }) => {
        const request = user.createRequest(operation.method, buildUrl(operation, values));

        const response = await (operation.requestBody
          ? request.type('json').send(JSON.stringify(body))
          : request);

        expect(response.status).toBeLessThan(500);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
