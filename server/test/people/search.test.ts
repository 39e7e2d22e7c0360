import { beforeEach, describe, expect, it } from 'vitest';
import type { Person } from '../../src/modules/people/people.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { createCar } from '../support/garage.ts';
import { listIds } from '../support/people.ts';
import { createFollow } from '../support/relationships.ts';
import { clock, db } from '../support/testServer.ts';

let viewer: TestUser;

async function createNamedUser(handle: string, displayName = 'Driver'): Promise<TestUser> {
  const user = await createUser();
  await user.put('/me/handle', { handle }).expect(200);
  await user.patch('/me', { displayName }).expect(200);
  return user;
}

async function createBuilder(options?: { isPrivate: boolean }): Promise<TestUser> {
  const user = await createUser(options);
  await createCar(user);
  return user;
}

async function searchHandles(search: string): Promise<string[]> {
  const { body } = await viewer.get('/users', { search }).expect(200);
  return body.items.map((person: Person) => person.handle);
}

beforeEach(async () => {
  await db.query('DELETE FROM users');
  viewer = await createUser();
});

describe('GET /users with search', () => {
  it.each(['maya', '@MAYA_9', 'reyes'])('finds a user by %s', async search => {
    await createNamedUser('maya_964', 'Maya Reyes');

    expect(await searchHandles(search)).toEqual(['maya_964']);
  });

  it('ranks the exact handle, followed users, handle prefixes, then the rest', async () => {
    await createNamedUser('ab_turbo');
    await createNamedUser('turbo_tim');
    await createFollow(viewer, await createNamedUser('zz_turbo'));
    await createNamedUser('turbo');

    expect(await searchHandles('turbo')).toEqual(['turbo', 'zz_turbo', 'turbo_tim', 'ab_turbo']);
  });

  it('treats % as a character', async () => {
    await createNamedUser('stock', '100% stock');
    await createNamedUser('modified');

    expect(await searchHandles('%')).toEqual(['stock']);
  });

  it('omits the caller', async () => {
    expect(await searchHandles(viewer.handle)).toEqual([]);
  });
});

describe('GET /users without search', () => {
  it('suggests only public users with a car', async () => {
    const builder = await createBuilder();
    await createBuilder({ isPrivate: true });
    await createUser();

    expect(await listIds(viewer, '/users')).toEqual([builder.id]);
  });

  it.each([
    { minutes: 9, expectedCount: 1 },
    { minutes: 11, expectedCount: 0 },
  ])('lists $expectedCount users $minutes minutes after the follow', async testCase => {
    await createFollow(viewer, await createBuilder());
    clock.advanceTime({ minutes: testCase.minutes });

    expect(await listIds(viewer, '/users')).toHaveLength(testCase.expectedCount);
  });
});
