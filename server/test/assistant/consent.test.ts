import { expect, it } from 'vitest';
import { createUser } from '../support/clients.ts';

it('starts without consent', async () => {
  const response = await (await createUser()).get('/assistant/status');

  expect(response.body).toEqual({ isAvailable: true, hasConsented: false });
});

it('records consent', async () => {
  const user = await createUser();

  await user.put('/assistant/consent', { hasConsented: true });

  expect((await user.get('/assistant/status')).body.hasConsented).toBe(true);
});

it('withdraws consent', async () => {
  const user = await createUser();
  await user.put('/assistant/consent', { hasConsented: true }).expect(200);

  await user.put('/assistant/consent', { hasConsented: false });

  expect((await user.get('/assistant/status')).body.hasConsented).toBe(false);
});
