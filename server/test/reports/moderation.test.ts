import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { runModerationCommand } from '../../src/commands/moderationCommand.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { createClub } from '../support/clubs.ts';
import { createActiveCruise, getCurrentCruise } from '../support/cruises.ts';
import { buildCarInput, createCar } from '../support/garage.ts';
import { isMediaFileKept, uploadImage } from '../support/media.ts';
import { createMeet } from '../support/meets.ts';
import { createDirectThread, sendMessage } from '../support/messages.ts';
import { createComment, createPost } from '../support/posts.ts';
import { createFollow } from '../support/relationships.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { createSpot } from '../support/spots.ts';
import { clock, context, db } from '../support/testServer.ts';

let owner: TestUser;

function runCommand(...args: string[]): Promise<string> {
  return runModerationCommand(context, args);
}

async function createReport(
  subjectType: string,
  subjectId: string,
  reason = 'spam',
): Promise<void> {
  await (await createUser()).post('/reports', { subjectType, subjectId, reason }).expect(204);
}

async function createMessage(content?: { mediaUrl: string }): Promise<{ id: string }> {
  return sendMessage(owner, (await createDirectThread(owner, await createUser())).id, content);
}

beforeEach(async () => {
  await db.query('DELETE FROM reports');
  owner = await createUser();
});

describe('list', () => {
  it('groups the reports about one subject and quotes its text', async () => {
    const post = await createPost(owner, { text: 'Cheap rims' });
    await createReport('post', post.id, 'spam');
    await createReport('post', post.id, 'other');

    expect((await runCommand('list')).split('\n')).toEqual([
      `post ${post.id} of @${owner.handle}`,
      '  reports: 2 (other, spam) since 2027-01-09T14:00:00.000Z',
      "  text: 'Cheap rims'",
    ]);
  });

  it('escapes control characters', async () => {
    await createReport('post', (await createPost(owner, { text: 'a\u001b[2Jb' })).id);

    expect(await runCommand('list')).toContain(String.raw`'a\x1B[2Jb'`);
  });

  it('omits a subject that its owner deleted', async () => {
    const post = await createPost(owner);
    await createReport('post', post.id);

    await owner.delete(`/posts/${post.id}`);

    expect(await runCommand('list')).toBe('No open reports.');
  });

  it('omits dismissed reports', async () => {
    await createReport('user', owner.id);

    await runCommand('dismiss', 'user', owner.id);

    expect(await runCommand('list')).toBe('No open reports.');
  });
});

describe('remove', () => {
  it.each<[subjectType: string, createSubject: () => Promise<{ id: string }>]>([
    ['user', async () => owner],
    ['car', () => createCar(owner)],
    ['meet', () => createMeet({}, owner)],
    ['post', () => createPost(owner)],
    ['comment', async () => createComment(owner, (await createPost(owner)).id)],
    ['message', () => createMessage()],
    ['club', () => createClub({}, owner)],
    ['spot', () => createSpot(owner)],
  ])('deletes a %s', async (subjectType, createSubject) => {
    const { id } = await createSubject();

    await runCommand('remove', subjectType, id);

    expect((await db.query(`SELECT FROM ${subjectType}s WHERE id = $1`, [id])).rowCount).toBe(0);
  });

  it("deletes the record's media file", async () => {
    const mediaUrl = await uploadImage(owner);

    await runCommand('remove', 'message', (await createMessage({ mediaUrl })).id);

    expect(await isMediaFileKept(mediaUrl)).toBe(false);
  });

  it('keeps a later edit from restoring a car', async () => {
    const car = await createCar(owner);
    await runCommand('remove', 'car', car.id);
    clock.advanceTime({ minutes: 1 });

    await owner.put(`/cars/${car.id}`, buildCarInput());

    expect((await owner.get('/me/garage')).body.cars).toEqual([]);
  });

  it('names an invalid argument', async () => {
    await expect(runCommand('remove', 'car', '42')).rejects.toThrow('subjectId: Invalid UUID');
  });
});

describe('suspend', () => {
  it('closes the sockets of a running server from its own process', async () => {
    const disconnection = waitForEvent(await connectSocket(owner), 'disconnect');
    const { DATABASE_URL, JWT_SECRET, MEDIA_DIRECTORY } = context.config;

    await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/commands/moderate.ts', 'suspend', `@${owner.handle}`],
      { env: { DATABASE_URL, JWT_SECRET, MEDIA_DIRECTORY } },
    );

    expect(await disconnection).toBe('io server disconnect');
  }, 90_000);

  it('refuses a new session', async () => {
    await runCommand('suspend', owner.handle);

    await expect(owner.renewSession()).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('hides the profile', async () => {
    await runCommand('suspend', owner.handle);

    expect((await (await createUser()).get(`/users/${owner.id}`)).status).toBe(404);
  });

  it('hides the list of cars', async () => {
    await runCommand('suspend', owner.handle);

    expect((await (await createUser()).get(`/users/${owner.id}/cars`)).status).toBe(404);
  });

  it("omits the account's follow request from the count", async () => {
    const followee = await createUser({ isPrivate: true });
    await createFollow(owner, followee, 'pending');

    await runCommand('suspend', owner.handle);

    expect((await followee.get('/me/follow-requests/count')).body).toEqual({ requestCount: 0 });
  });

  it('passes a cruise on to its sweep', async () => {
    const { lead, sweep } = await createActiveCruise();

    await runCommand('suspend', lead.handle);

    expect((await getCurrentCruise(sweep))?.leadId).toBe(sweep.id);
  });

  it('is lifted by unsuspend', async () => {
    await runCommand('suspend', owner.handle);

    await runCommand('unsuspend', owner.handle);

    await owner.renewSession();
    expect((await owner.get('/me')).status).toBe(200);
  });
});

it('rejects an unknown command with the usage', async () => {
  await expect(runCommand('ban')).rejects.toThrow('Usage: npm run moderate');
});
