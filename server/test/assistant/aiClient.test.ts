import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { parseEnvironment } from '../../src/config.ts';
import {
  aiClientConfigSchema,
  createAiClient,
  type AiClient,
  type ChatRequest,
} from '../../src/integrations/aiClient.ts';

const REQUEST: ChatRequest = { messages: [{ role: 'user', content: 'Hi' }], timeoutMs: 10_000 };
const COMPLETION = JSON.stringify({ choices: [{ message: { content: '{"text":"Hello"}' } }] });

type Responder = (response: ServerResponse) => unknown;

/** Starts a local provider, and returns the real client for it. */
async function startProvider(
  respond: Responder,
): Promise<{ client: AiClient; requests: object[] }> {
  const requests: object[] = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({ url, authorization: headers.authorization, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const client = createAiClient({
    AI_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1/`,
    AI_MODEL: 'test-model',
    AI_API_KEY: 'test-key',
  });
  return { client, requests };
}

it('sends the model, the key and the messages to /chat/completions', async () => {
  const { client, requests } = await startProvider(response => response.end(COMPLETION));

  await client.completeChat(REQUEST);

  expect(requests).toEqual([
    {
      url: '/v1/chat/completions',
      authorization: 'Bearer test-key',
      body: {
        model: 'test-model',
        messages: [{ role: 'user', content: 'Hi' }],
        response_format: { type: 'json_object' },
      },
    },
  ]);
});

it("returns the first choice's content", async () => {
  const { client } = await startProvider(response => response.end(COMPLETION));

  expect(await client.completeChat(REQUEST)).toBe('{"text":"Hello"}');
});

it.each<[string, string, Responder]>([
  ['a 429', 'assistant_busy', response => response.writeHead(429).end()],
  ['a 401', 'assistant_failed', response => response.writeHead(401).end()],
  ['a body that is not JSON', 'assistant_failed', response => response.end('<html>')],
  ['a completion without choices', 'assistant_failed', response => response.end('{"choices":[]}')],
  ['a closed connection', 'assistant_failed', response => response.destroy()],
])('reports %s as %s', async (_name, code, respond) => {
  const { client } = await startProvider(respond);

  await expect(client.completeChat(REQUEST)).rejects.toMatchObject({ code });
});

it.each<[string, Responder]>([
  ['never answers', () => {}],
  ['never finishes its body', response => response.write('{')],
])('times out if the provider %s', async (_name, respond) => {
  const { client } = await startProvider(respond);

  await expect(client.completeChat({ ...REQUEST, timeoutMs: 200 })).rejects.toMatchObject({
    status: 504,
    code: 'assistant_timeout',
  });
});

it('is unavailable without configuration', () => {
  expect(createAiClient(parseEnvironment(aiClientConfigSchema, {})).isAvailable).toBe(false);
});

it('requires a model beside the address', () => {
  expect(() => parseEnvironment(aiClientConfigSchema, { AI_BASE_URL: 'https://ai.test' })).toThrow(
    'AI_MODEL: must be set together with AI_BASE_URL',
  );
});
