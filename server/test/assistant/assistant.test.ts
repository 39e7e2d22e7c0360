import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { HttpError } from '../../src/http/errors.ts';
import { consumeRateLimit } from '../../src/http/rateLimit.ts';
import type { ChatMessage } from '../../src/integrations/aiClient.ts';
import type { AssistantMessage } from '../../src/modules/assistant/assistant.schemas.ts';
import { ASSISTANT_RATE_LIMIT } from '../../src/modules/assistant/assistant.service.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { buildModInput, createCar, createMod } from '../support/garage.ts';
import { clock, db, dependencies } from '../support/testServer.ts';

const QUESTION = { text: 'What next?' };
const REPLY = JSON.stringify({
  text: 'Tires first.',
  suggestions: [{ name: 'Summer tires', category: 'wheels', estimate: 980 }],
});

const completeChat = vi.spyOn(dependencies.aiClient, 'completeChat');

beforeEach(() => {
  dependencies.aiClient.isAvailable = true;
  completeChat.mockReset().mockResolvedValue(REPLY);
});

async function createOwner({ isPremium = true } = {}) {
  const owner = await createUser({ isPremium });
  const car = await createCar(owner);
  return { owner, car, path: `/cars/${car.id}/assistant` };
}

async function getHistoryTexts(owner: TestUser, path: string, query = {}): Promise<string[]> {
  const { body } = await owner.get(path, query).expect(200);
  return body.items.map((message: AssistantMessage) => message.text);
}

function getLastPrompt(): ChatMessage[] {
  return completeChat.mock.lastCall![0].messages;
}

async function consumeMessages(user: TestUser, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await consumeRateLimit(db, ASSISTANT_RATE_LIMIT, user.id);
  }
}

describe('a question', () => {
  it('gets text and suggestions in the requested currency', async () => {
    const { owner, path } = await createOwner();

    const response = await owner.post(path, { ...QUESTION, currency: 'EUR' });

    expect(response.body.reply).toMatchObject({
      text: 'Tires first.',
      suggestions: [
        { name: 'Summer tires', category: 'wheels', estPriceCents: 98000, currency: 'EUR' },
      ],
    });
  });

  it('needs premium', async () => {
    const { owner, path } = await createOwner({ isPremium: false });

    const response = await owner.post(path, QUESTION);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('premium_required');
  });

  it('needs a configured provider', async () => {
    const { owner, path } = await createOwner();
    dependencies.aiClient.isAvailable = false;

    expect((await owner.post(path, QUESTION)).body.code).toBe('assistant_unavailable');
  });

  it.each([0, 5001])('is refused with %i characters', async length => {
    const { owner, path } = await createOwner();

    expect((await owner.post(path, { text: 'a'.repeat(length) })).status).toBe(422);
  });

  it('is not stored if the reply is malformed', async () => {
    const { owner, path } = await createOwner();
    completeChat.mockResolvedValueOnce('Sure! Here are some ideas');

    await owner.post(path, QUESTION).expect(502);

    expect(await getHistoryTexts(owner, path)).toEqual([]);
  });

  it('is stored once when it is retried after a timeout', async () => {
    const { owner, path } = await createOwner();
    const question = { ...QUESTION, id: randomUUID() };
    completeChat.mockRejectedValueOnce(new HttpError(504, 'assistant_timeout', 'timeout'));
    await owner.post(path, question).expect(504);

    await owner.post(path, question).expect(200);

    expect(await getHistoryTexts(owner, path)).toEqual(['Tires first.', 'What next?']);
  });

  it('is stored once when it is sent twice at once', async () => {
    const { owner, path } = await createOwner();
    const question = { ...QUESTION, id: randomUUID() };

    await Promise.all([1, 2].map(() => owner.post(path, question).expect(200)));

    expect(await getHistoryTexts(owner, path)).toEqual(['Tires first.', 'What next?']);
  });

  it('does not reach the provider again once it is answered', async () => {
    const { owner, path } = await createOwner();
    const question = { ...QUESTION, id: randomUUID() };
    await owner.post(path, question).expect(200);

    await owner.post(path, question).expect(200);

    expect(completeChat).toHaveBeenCalledTimes(1);
  });

  it("is refused with the id of another car's message", async () => {
    const [first, second] = [await createOwner(), await createOwner()];
    const question = { ...QUESTION, id: randomUUID() };
    await first.owner.post(first.path, question).expect(200);

    expect((await second.owner.post(second.path, question)).status).toBe(409);
  });

  it('is refused if the car is deleted while the provider answers', async () => {
    const { owner, car, path } = await createOwner();
    completeChat.mockImplementationOnce(async () => {
      await owner.delete(`/cars/${car.id}`, { deletedAt: clock.getInstantAfter({ seconds: 1 }) });
      return REPLY;
    });

    expect((await owner.post(path, QUESTION)).status).toBe(404);
  });
});

describe('the prompt', () => {
  it('describes the car, its mods and its wishlist, without prices or notes', async () => {
    const { owner, car, path } = await createOwner();
    await createMod(owner, car.id, { notes: 'Bought from Dave' });
    const wishItem = buildModInput(car.id, { name: 'Sway bar', estPriceCents: 30000 });
    await owner.put(`/wish-items/${randomUUID()}`, wishItem).expect(200);

    await owner.post(path, QUESTION);

    const { content } = getLastPrompt()[0]!;
    expect(JSON.parse(content.slice(content.indexOf('{"year"')))).toEqual({
      year: 2018,
      make: 'Subaru',
      model: 'WRX STI',
      trim: null,
      bodyStyle: 'coupe',
      mods: [{ name: 'Coilovers', category: 'suspension', date: '2026-05-01' }],
      wishlist: [{ name: 'Sway bar', category: 'suspension' }],
    });
  });

  it('holds the last six questions before the new one, oldest first', async () => {
    const { owner, path } = await createOwner();

    for (const text of 'ABCDEFGH') {
      await owner.post(path, { text }).expect(200);
    }

    const questions = getLastPrompt().filter(message => message.role === 'user');
    expect(questions.map(message => message.content).join('')).toBe('BCDEFGH');
  });
});

describe('the history', () => {
  it('is kept per car', async () => {
    const { owner, path } = await createOwner();
    const otherCar = await createCar(owner);

    await owner.post(path, QUESTION).expect(200);

    expect(await getHistoryTexts(owner, `/cars/${otherCar.id}/assistant`)).toEqual([]);
  });

  it('pages towards older messages', async () => {
    const { owner, path } = await createOwner();
    await owner.post(path, { text: 'First' });
    await owner.post(path, { text: 'Second' });

    const cursor = (await owner.get(path, { limit: 3 })).body.nextCursor;

    expect(await getHistoryTexts(owner, path, { cursor })).toEqual(['First']);
  });

  it('stays readable after premium lapses', async () => {
    const { owner, path } = await createOwner();
    await owner.post(path, QUESTION);
    clock.advanceTime({ years: 2 });
    await owner.renewSession();

    expect(await getHistoryTexts(owner, path)).toEqual(['Tires first.', 'What next?']);
  });

  it('can be cleared', async () => {
    const { owner, path } = await createOwner();
    await owner.post(path, QUESTION).expect(200);

    await owner.delete(path).expect(204);

    expect(await getHistoryTexts(owner, path)).toEqual([]);
  });

  it.each(['get', 'post', 'delete'] as const)(
    "answers another member's %s with 404",
    async method => {
      const { path } = await createOwner();
      const otherMember = await createUser({ isPremium: true });

      expect((await otherMember[method](path, QUESTION)).status).toBe(404);
    },
  );
});

describe('the daily limit', () => {
  it('refuses the 101st message', async () => {
    const { owner, path } = await createOwner();
    await consumeMessages(owner, 99);
    await owner.post(path, QUESTION).expect(200);

    const response = await owner.post(path, QUESTION);

    expect(response.status).toBe(429);
    expect(response.body.code).toBe('assistant_limit_reached');
  });

  it('does not count a failed reply', async () => {
    const { owner, path } = await createOwner();
    await consumeMessages(owner, 99);
    completeChat.mockResolvedValueOnce('{}');
    await owner.post(path, QUESTION).expect(502);

    expect((await owner.post(path, QUESTION)).status).toBe(200);
  });
});
