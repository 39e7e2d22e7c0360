import { addDays, subDays, subHours } from 'date-fns';
import { upsertClubMember } from '../../src/modules/clubs/clubMembers.queries.ts';
import { addClubMember } from '../../src/modules/clubs/clubMembers.service.ts';
import { storeClub } from '../../src/modules/clubs/clubs.service.ts';
import { CLUBS, getSeedClubId } from './clubs.ts';
import { getSeedUserId, type SeedContext } from './seedContext.ts';

export async function seedClubs({ db, now }: SeedContext): Promise<void> {
  for (const [clubIndex, club] of CLUBS.entries()) {
    const { name, description, isPrivate = false, memberHandles, requesterHandles = [] } = club;
    const clubId = getSeedClubId(name);
    const adminId = getSeedUserId(club.adminHandle);
    const createdAt = subDays(now, 220 - clubIndex * 15);

    await storeClub(
      db,
      { id: clubId, name, description, isPrivate, adminId, allowsMemberPosts: true },
      createdAt,
    );
    for (const [index, userId] of memberHandles.map(getSeedUserId).entries()) {
      await addClubMember(db, { clubId, userId }, addDays(createdAt, 1 + index * 12));
    }
    for (const [index, userId] of requesterHandles.map(getSeedUserId).entries()) {
      await upsertClubMember(db, { clubId, userId }, 'pending', subHours(now, 3 + index * 14));
    }
  }
}
