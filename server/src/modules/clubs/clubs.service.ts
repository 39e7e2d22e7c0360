import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { runTransaction } from '../../db/transaction.ts';
import { getClubThreadId, syncClubThreadRoom } from '../messages/clubThreads.service.ts';
import { getThreadRoom } from '../messages/threadRooms.ts';
import { insertClubThread } from '../messages/threads.queries.ts';
import { getAdministeredClub, getClub } from './clubAccess.service.ts';
import { addClubMember } from './clubMembers.service.ts';
import { deleteClub, insertClub, updateClub, type ClubRow } from './clubs.queries.ts';
import type { Club, ClubChanges, ClubInput } from './clubs.schemas.ts';

/** Stores a club, its chat and its admin's membership. Does nothing if the id exists. */
export async function storeClub(transaction: Queryable, club: ClubRow, now: Date): Promise<void> {
  if (await insertClub(transaction, club, now)) {
    await insertClubThread(transaction, club.id, now);
    await addClubMember(transaction, { clubId: club.id, userId: club.adminId }, now);
  }
}

export async function createClub(
  context: AppContext,
  adminId: string,
  input: ClubInput,
): Promise<Club> {
  const row: ClubRow = {
    id: input.id ?? randomUUID(),
    name: input.name,
    description: input.description ?? '',
    adminId,
    isPrivate: input.isPrivate ?? false,
    allowsMemberPosts: input.allowsMemberPosts ?? true,
  };
  const club = await runTransaction(context.db, async transaction => {
    await storeClub(transaction, row, context.clock.now());
    return getAdministeredClub(transaction, adminId, row.id);
  });
  await syncClubThreadRoom(context, club.id, adminId);
  return club;
}

export function editClub(
  { db }: AppContext,
  userId: string,
  clubId: string,
  changes: ClubChanges,
): Promise<Club> {
  return runTransaction(db, async transaction => {
    const club = await getAdministeredClub(transaction, userId, clubId);
    await updateClub(transaction, { ...club, ...changes });
    return getClub(transaction, userId, clubId);
  });
}

export async function removeClub(
  { db, io }: AppContext,
  userId: string,
  clubId: string,
): Promise<void> {
  const threadId = await getClubThreadId(db, clubId);
  await runTransaction(db, async transaction => {
    const club = await getAdministeredClub(transaction, userId, clubId);
    await deleteClub(transaction, club.id);
  });
  io.to(getThreadRoom(threadId)).emit('thread:removed', { threadId });
}
