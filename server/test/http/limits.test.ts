import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { buildModInput, createCar } from '../support/garage.ts';
import { buildMeetInput } from '../support/meets.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';

async function exhaustRequestLimit(user: TestUser): Promise<void> {
  for (let batchIndex = 0; batchIndex < 24; batchIndex += 1) {
    await Promise.all(Array.from({ length: 50 }, () => user.get('/me').expect(200)));
  }
}

describe('after 1,200 requests in a minute', () => {
  it('the next one gets 429 with Retry-After', async () => {
    const user = await createUser();
    await exhaustRequestLimit(user);

    const response = await user.get('/me');

    expect(response.status).toBe(429);
    expect(response.body.message).toBe('limit of 1200 per 60 s exceeded');
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  it('another user at the same IP address is served', async () => {
    await exhaustRequestLimit(await createUser());
    const otherUser = await createUser();

    expect((await otherUser.get('/me')).status).toBe(200);
  });
});

describe('a socket', () => {
  const meetId = randomUUID();

  it('refuses the 1,201st event in a minute', async () => {
    const socket = await connectSocket(await createUser());

    const acknowledgements = await Promise.all(
      Array.from({ length: 1201 }, () => socket.emitWithAck('meet:leave', { meetId })),
    );

    expect(acknowledgements.filter(({ error }) => error)).toMatchObject([
      { error: { status: 429, code: 'too_many_requests' } },
    ]);
  });

  it('accepts a payload of 255 KB', async () => {
    const socket = await connectSocket(await createUser());
    const payload = { meetId, padding: 'x'.repeat(255 * 1024) };

    expect(await socket.emitWithAck('meet:leave', payload)).toEqual({});
  });

  it('is closed by a payload over 256 KB', async () => {
    const socket = await connectSocket(await createUser());
    const disconnection = waitForEvent(socket, 'disconnect');

    socket.emit('meet:leave', { meetId, padding: 'x'.repeat(256 * 1024) });

    expect(await disconnection).toBe('transport close');
  });
});

it.each([
  { field: 'title', length: 120, status: 201 },
  { field: 'title', length: 121, status: 422 },
  { field: 'description', length: 5000, status: 201 },
  { field: 'description', length: 5001, status: 422 },
])(
  "answers $status to a meet's $field of $length characters",
  async ({ field, length, status }) => {
    const host = await createUser();

    const response = await host.post('/meets', buildMeetInput({ [field]: 'x'.repeat(length) }));

    expect(response.status).toBe(status);
  },
);

it.each([
  { field: 'name', length: 120, status: 200 },
  { field: 'name', length: 121, status: 422 },
  { field: 'notes', length: 5000, status: 200 },
  { field: 'notes', length: 5001, status: 422 },
])("answers $status to a mod's $field of $length characters", async ({ field, length, status }) => {
  const owner = await createUser();
  const car = await createCar(owner);
  const input = buildModInput(car.id, { [field]: 'x'.repeat(length) });

  expect((await owner.put(`/mods/${randomUUID()}`, input)).status).toBe(status);
});
