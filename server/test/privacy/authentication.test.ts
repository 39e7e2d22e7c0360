import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import type { Route } from '../../src/http/route.ts';
import { anonymousClient } from '../support/clients.ts';

const PUBLIC_OPERATIONS = [
  'get /health',
  'post /auth/register',
  'post /auth/login',
  'post /auth/apple',
  'post /auth/refresh',
  'post /auth/password-reset',
  'post /auth/password-reset/confirm',
  'post /app-store/notifications',
];

const document: { paths: Record<string, object> } = JSON.parse(
  await readFile(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

const protectedOperations = Object.entries(document.paths)
  .flatMap(([path, pathItem]) =>
    Object.keys(pathItem).map(method => ({ method: method as Route['method'], path })),
  )
  .filter(({ method, path }) => !PUBLIC_OPERATIONS.includes(`${method} ${path}`));

it.each(protectedOperations)('$method $path requires a token', async ({ method, path }) => {
  const response = await anonymousClient.createRequest(
    method,
    path.replaceAll(/{\w+}/g, randomUUID()),
  );

  expect(response.status).toBe(401);
  expect(response.body.code).toBe('unauthorized');
});
