import { expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';
import { clock } from '../support/testServer.ts';

it("saves a premium member's livery", async () => {
  const user = await createUser({ isPremium: true });

  await user.put('/me/livery', { liveryId: 'rally' }).expect(200);

  expect((await user.get('/me')).body.liveryId).toBe('rally');
});

it('refuses a livery to a free member', async () => {
  const response = await (await createUser()).put('/me/livery', { liveryId: 'rally' });

  expect(response.status).toBe(403);
  expect(response.body.code).toBe('premium_required');
});

it('refuses an unknown livery', async () => {
  const user = await createUser({ isPremium: true });

  expect((await user.put('/me/livery', { liveryId: 'plaid' })).status).toBe(422);
});

it('lets a lapsed member remove their livery', async () => {
  const user = await createUser({ isPremium: true });
  await user.put('/me/livery', { liveryId: 'rally' }).expect(200);
  clock.advanceTime({ years: 2 });
  await user.renewSession();

  const response = await user.put('/me/livery', { liveryId: null });

  expect(response.body.liveryId).toBeNull();
});
