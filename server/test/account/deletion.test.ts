import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/index.ts';
import { MAIN_HANDLE } from '../../dev/seed/members.ts';
import { getSeedUserId } from '../../dev/seed/seedContext.ts';
import { createUser, TestUser } from '../support/clients.ts';
import { addClubMember, createClub, getClub } from '../support/clubs.ts';
import { createActiveCruise, getCurrentCruise } from '../support/cruises.ts';
import { uploadImage } from '../support/media.ts';
import { createGuest, createMeet } from '../support/meets.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { context, db, dependencies } from '../support/testServer.ts';

async function listTablesContaining(text: string): Promise<string[]> {
  const { rows } = await db.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const tableNames: string[] = [];
  for (const { tablename } of rows) {
    const { rowCount } = await db.query(
      `SELECT FROM ${tablename} table_row WHERE strpos(table_row::text, $1) > 0 LIMIT 1`,
      [text],
    );
    if (rowCount === 1) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

// The seed's main account has records in every area.
describe('deleting the seeded account', () => {
  const user = new TestUser(getSeedUserId(MAIN_HANDLE), MAIN_HANDLE);
  let tablesBeforeDeletion: string[];
  let filesBeforeDeletion: string[];

  beforeAll(async () => {
    await seedDatabase(dependencies);
    await user.renewSession();
    await user.patch('/me', { avatarUrl: await uploadImage(user) }).expect(200);
    await uploadImage(user);
    const report = { subjectType: 'user', subjectId: user.id, reason: 'spam' };
    await (await createUser()).post('/reports', report).expect(204);

    const { rows } = await db.query('SELECT url FROM media WHERE uploader_id = $1', [user.id]);
    const mediaNames = rows.map(row => basename(row.url));
    const fileNames = await readdir(context.config.MEDIA_DIRECTORY);
    filesBeforeDeletion = fileNames.filter(name => mediaNames.includes(name.replace('.thumb', '')));
    tablesBeforeDeletion = await listTablesContaining(user.id);

    await user.delete('/me').expect(204);
  }, 180_000);

  it('leaves no row with its id', async () => {
    expect(tablesBeforeDeletion).toEqual(expect.arrayContaining(['cars', 'follows', 'reports']));
    expect(await listTablesContaining(user.id)).toEqual([]);
  });

  it.each(['alex_sti', 'Alex Kim'])('leaves no row with the text %s', async text => {
    expect(await listTablesContaining(text)).toEqual([]);
  });

  it('leaves none of its files', async () => {
    const fileNames = await readdir(context.config.MEDIA_DIRECTORY);

    expect(filesBeforeDeletion).not.toEqual([]);
    expect(fileNames.filter(name => filesBeforeDeletion.includes(name))).toEqual([]);
  });
});

it("closes the account's sockets", async () => {
  const user = await createUser();
  const disconnection = waitForEvent(await connectSocket(user), 'disconnect');

  await user.delete('/me');

  expect(await disconnection).toBe('io server disconnect');
});

it('passes a club on to a member', async () => {
  const club = await createClub();
  const member = await addClubMember(club);

  await club.admin.delete('/me');

  expect((await getClub(member, club.id)).adminId).toBe(member.id);
});

it('passes a cruise on to its sweep', async () => {
  const { lead, sweep } = await createActiveCruise();

  await lead.delete('/me');

  expect((await getCurrentCruise(sweep))?.leadId).toBe(sweep.id);
});

it("tells a connected guest that the account's meet is cancelled", async () => {
  const host = await createUser();
  const guest = await createGuest(await createMeet({ repeatsWeekly: true }, host));
  const notification = waitForEvent(await connectSocket(guest), 'notification:new');

  await host.delete('/me');

  expect(await notification).toMatchObject({ body: 'This meet was cancelled.' });
});
