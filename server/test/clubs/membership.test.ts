import { describe, expect, it } from 'vitest';
import type { ClubMember } from '../../src/modules/clubs/clubs.schemas.ts';
import { createUser, type TestUser } from '../support/clients.ts';
import { addClubMember, createClub, createClubRequester, getClub } from '../support/clubs.ts';
import { listNotifications } from '../support/notifications.ts';
import { createBlock } from '../support/relationships.ts';

async function listUserIds(viewer: TestUser, path: string): Promise<string[]> {
  return (await viewer.get(path).expect(200)).body.items.map((member: ClubMember) => member.id);
}

describe('joining a public club', () => {
  it('counts once when repeated', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    const response = await member.put(`/clubs/${club.id}/membership`);

    expect(response.body).toMatchObject({ membership: 'member', memberCount: 2 });
  });

  it('is refused to a user whom the admin blocked', async () => {
    const [club, user] = [await createClub(), await createUser()];
    await createBlock(club.admin, user);

    expect((await user.put(`/clubs/${club.id}/membership`)).status).toBe(404);
  });
});

describe('a request to join a private club', () => {
  it('is pending and gives no access', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);

    expect(await getClub(requester, club.id)).toMatchObject({
      membership: 'pending',
      memberCount: 1,
      requestCount: 0,
      canRead: false,
      canPost: false,
      threadId: null,
    });
  });

  it('notifies the admin', async () => {
    const club = await createClub({ isPrivate: true });
    await createClubRequester(club);

    expect(await listNotifications(club.admin)).toMatchObject([
      { kind: 'clubs', path: `clubs/${club.id}/members` },
    ]);
  });

  it('is listed for the admin', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);

    expect(await listUserIds(club.admin, `/clubs/${club.id}/requests`)).toEqual([requester.id]);
  });

  it('is not listed for a member', async () => {
    const club = await createClub({ isPrivate: true });

    expect((await (await addClubMember(club)).get(`/clubs/${club.id}/requests`)).status).toBe(403);
  });

  it('cannot be approved by the requester', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);

    expect((await requester.post(`/clubs/${club.id}/requests/${requester.id}/accept`)).status).toBe(
      403,
    );
  });

  it('cannot be approved after its withdrawal', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);
    await requester.delete(`/clubs/${club.id}/membership`);

    const response = await club.admin.post(`/clubs/${club.id}/requests/${requester.id}/accept`);

    expect(response.body.code).toBe('club_request_not_found');
  });

  it('notifies the requester of its approval', async () => {
    const club = await createClub({ isPrivate: true });

    expect(await listNotifications(await addClubMember(club))).toMatchObject([
      { kind: 'clubs', path: `clubs/${club.id}` },
    ]);
  });

  it('does not demote a member who repeats it', async () => {
    const club = await createClub({ isPrivate: true });
    const member = await addClubMember(club);

    expect((await member.put(`/clubs/${club.id}/membership`)).body.membership).toBe('member');
  });

  it('needs no approval when repeated after the club became public', async () => {
    const club = await createClub({ isPrivate: true });
    const requester = await createClubRequester(club);
    await club.admin.patch(`/clubs/${club.id}`, { isPrivate: false });

    expect((await requester.put(`/clubs/${club.id}/membership`)).body.membership).toBe('member');
  });
});

describe("a club's visibility", () => {
  it.each(['members', 'posts'])("refuses a private club's %s to a non-member", async list => {
    const club = await createClub({ isPrivate: true });

    expect((await (await createUser()).get(`/clubs/${club.id}/${list}`)).status).toBe(403);
  });

  it('hides a private member of a public club from a non-member', async () => {
    const club = await createClub();
    await addClubMember(club, await createUser({ isPrivate: true }));

    expect(await listUserIds(await createUser(), `/clubs/${club.id}/members`)).toEqual([
      club.adminId,
    ]);
  });

  it('shows a private member to another member', async () => {
    const club = await createClub();
    const privateMember = await addClubMember(club, await createUser({ isPrivate: true }));

    expect(await listUserIds(await addClubMember(club), `/clubs/${club.id}/members`)).toContain(
      privateMember.id,
    );
  });

  it('ends the membership of a user who blocks the admin', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    await member.put(`/users/${club.admin.id}/block`);

    expect((await getClub(club.admin, club.id)).memberCount).toBe(1);
  });

  it('hides a blocked member from another member', async () => {
    const club = await createClub();
    const [viewer, blockedMember] = [await addClubMember(club), await addClubMember(club)];
    await createBlock(viewer, blockedMember);

    expect(await listUserIds(viewer, `/clubs/${club.id}/members`)).not.toContain(blockedMember.id);
  });
});

describe('removing a member', () => {
  it('lowers the member count', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    await club.admin.delete(`/clubs/${club.id}/members/${member.id}`);

    expect(await getClub(member, club.id)).toMatchObject({ membership: 'none', memberCount: 1 });
  });

  it('is refused to another member', async () => {
    const club = await createClub();
    const [actor, member] = [await addClubMember(club), await addClubMember(club)];

    expect((await actor.delete(`/clubs/${club.id}/members/${member.id}`)).status).toBe(403);
  });
});

describe("a club's chat", () => {
  it('is readable by an approved member', async () => {
    const club = await createClub({ isPrivate: true });
    const member = await addClubMember(club);

    expect((await member.get(`/threads/${club.threadId}/messages`)).status).toBe(200);
  });

  it('is not readable by a member who left', async () => {
    const club = await createClub();
    const member = await addClubMember(club);

    await member.delete(`/clubs/${club.id}/membership`);

    expect((await member.get(`/threads/${club.threadId}/messages`)).status).toBe(404);
  });
});
