import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildClub } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Club } from '../../services/api/generated/endpoints';
import { ClubDetailScreen } from './ClubDetailScreen';

function renderClub(overrides: Partial<Club>) {
  const runtime = createTestRuntime({ 'GET /clubs/club-1': () => buildClub(overrides) });
  return renderScreen(ClubDetailScreen, runtime, { clubId: 'club-1' });
}

describe('ClubDetailScreen', () => {
  it.each<[string, Partial<Club>]>([
    ['Join club', {}],
    ['Request to join', { isPrivate: true, canRead: false }],
    ['Cancel request', { isPrivate: true, canRead: false, membership: 'pending' }],
    ['New post', { membership: 'member', threadId: 'thread-1', canPost: true }],
  ])('offers "%s" for a club with %j', async (name, overrides) => {
    await renderClub(overrides);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it("opens the club's thread for a member", async () => {
    const { user, navigationActions } = await renderClub({
      membership: 'member',
      threadId: 'thread-1',
    });

    await user.press(await screen.findByRole('button', { name: 'Club chat' }));

    expect(navigationActions[0]?.payload).toMatchObject({
      name: 'Thread',
      params: { threadId: 'thread-1' },
    });
  });
});
