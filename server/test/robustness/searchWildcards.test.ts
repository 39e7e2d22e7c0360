import { beforeAll, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import { createClub } from '../support/clubs.ts';

let viewer: TestUser;

beforeAll(async () => {
  viewer = await createUser();
  for (const name of ['GT%R', 'GT_R', 'GT\\R', 'GT-R']) {
    await (await createUser()).patch('/me', { displayName: name }).expect(200);
    // A club's chat is a thread with the club's name.
    await createClub({ name }, viewer);
  }
});

describe.each([
  ['/users', 'displayName'],
  ['/clubs', 'name'],
  ['/threads', 'name'],
])('a search of %s', (path, field) => {
  it.each(['GT%R', 'GT_R', 'GT\\R'])('matches %s literally', async search => {
    const response = await viewer.get(path, { search });

    expect(response.body.items).toMatchObject([{ [field]: search }]);
  });
});
