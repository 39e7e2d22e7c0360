import { describe, expect, it } from 'vitest';
import { anonymousClient, createUser, generateEmail, TestClient } from '../support/clients.ts';

async function createAccountWithoutHandle(): Promise<TestClient> {
  const { body } = await anonymousClient.post('/auth/register', {
    email: generateEmail(),
    password: 'correct horse',
  });
  return new TestClient(body.accessToken);
}

describe('PUT /me/handle', () => {
  it('trims, lowercases and drops a leading @', async () => {
    const user = await createUser();

    const response = await user.put('/me/handle', { handle: ' @Turbo_Tim ' });

    expect(response.body.handle).toBe('turbo_tim');
  });

  it('uses the handle as the first display name', async () => {
    const account = await createAccountWithoutHandle();

    const response = await account.put('/me/handle', { handle: 'first_name' });

    expect(response.body.displayName).toBe('first_name');
  });

  it('stores the privacy choice', async () => {
    const account = await createAccountWithoutHandle();

    const response = await account.put('/me/handle', { handle: 'open_book', isPrivate: false });

    expect(response.body.isPrivate).toBe(false);
  });

  it('rejects a taken handle with 409', async () => {
    const [owner, user] = [await createUser(), await createUser()];

    const response = await user.put('/me/handle', { handle: owner.handle });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('handle_taken');
  });

  it.each(['ab', 'a'.repeat(21), 'two words', 'mx-5', 'émile'])(
    'rejects the handle %j',
    async handle => {
      const user = await createUser();

      const response = await user.put('/me/handle', { handle });

      expect(response.status).toBe(422);
      expect(response.body.fieldErrors).toHaveProperty('handle');
    },
  );

  it('is required before member operations', async () => {
    const account = await createAccountWithoutHandle();

    expect((await account.get('/me/garage')).body.code).toBe('handle_required');
  });
});
