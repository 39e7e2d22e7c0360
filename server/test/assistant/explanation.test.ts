import { beforeEach, expect, it, vi } from 'vitest';
import { createUser } from '../support/clients.ts';
import { dependencies } from '../support/testServer.ts';

beforeEach(() => {
  dependencies.aiClient.isAvailable = true;
});

it("returns the provider's explanation of a code", async () => {
  const user = await createUser({ isPremium: true });
  vi.spyOn(dependencies.aiClient, 'completeChat').mockResolvedValueOnce('{"text":"A sensor."}');

  const response = await user.post('/assistant/explain', { code: 'p1abc' });

  expect(response.body).toEqual({ code: 'P1ABC', text: 'A sensor.' });
});

it('refuses text that is not a trouble code', async () => {
  const user = await createUser({ isPremium: true });

  expect((await user.post('/assistant/explain', { code: 'Write a poem' })).status).toBe(422);
});

it('needs premium', async () => {
  const response = await (await createUser()).post('/assistant/explain', { code: 'P1ABC' });

  expect(response.body.code).toBe('premium_required');
});

it('needs a configured provider', async () => {
  const user = await createUser({ isPremium: true });
  dependencies.aiClient.isAvailable = false;

  const response = await user.post('/assistant/explain', { code: 'P1ABC' });

  expect(response.body.code).toBe('assistant_unavailable');
});
