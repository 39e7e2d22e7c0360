import { describe, expect, it } from 'vitest';
import { transferAdminRoles } from '../../src/modules/clubs/clubs.queries.ts';
import { addClubMember, createClub, createClubRequester, getClub } from '../support/clubs.ts';
import { clock, db } from '../support/testServer.ts';

describe('the admin role', () => {
  it('prevents leaving', async () => {
    const club = await createClub();

    expect((await club.admin.delete(`/clubs/${club.id}/membership`)).body.code).toBe(
      'club_admin_cannot_leave',
    );
  });

  it('can pass to a member', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    await club.admin.put(`/clubs/${club.id}/admin`, { userId: member.id });

    expect((await getClub(member, club.id)).membership).toBe('admin');
  });

  it('cannot pass to a requester', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);

    const response = await club.admin.put(`/clubs/${club.id}/admin`, { userId: requester.id });

    expect(response.body.code).toBe('club_member_not_found');
  });

  it('cannot be taken by a member', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    expect((await member.put(`/clubs/${club.id}/admin`, { userId: member.id })).status).toBe(403);
  });

  it('cannot pass to a member who leaves concurrently', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    const responses = await Promise.all([
      club.admin.put(`/clubs/${club.id}/admin`, { userId: member.id }),
      member.delete(`/clubs/${club.id}/membership`),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });
});

describe('transferAdminRoles', () => {
  it('passes a club to its earliest member', async () => {
    const club = await createClub();
    const earliestMember = await addClubMember(club);
    clock.advanceTime({ minutes: 1 });
    await addClubMember(club);

    await transferAdminRoles(db, club.adminId);

    expect((await getClub(earliestMember, club.id)).membership).toBe('admin');
  });

  it('deletes a club that has only requesters', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);

    await transferAdminRoles(db, club.adminId);

    expect((await requester.get(`/clubs/${club.id}`)).status).toBe(404);
  });
});
