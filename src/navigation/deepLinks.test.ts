import { getLinkAction, getRoutePath } from './deepLinks';

it.each([
  ['hoodpin://meets/42', { name: 'MeetDetail', params: { meetId: '42' } }],
  ['hoodpin://join/ABC234', { name: 'JoinCruise', params: { inviteCode: 'ABC234' } }],
  ['hoodpin://clubs/7/members', { name: 'ClubMembers', params: { clubId: '7' } }],
  ['hoodpin://garage', { name: 'Tabs', params: { screen: 'Garage' } }],
])('opens %s', (url, expectedPayload) => {
  expect(getLinkAction(url)?.payload).toMatchObject(expectedPayload);
});

it.each([
  'hoodpin://unknown',
  'hoodpin://Paywall',
  'hoodpin://meets/%E0',
  'https://example.com/meets/42',
])('ignores %s', url => {
  expect(getLinkAction(url)).toBeUndefined();
});

it('takes no parameter from the query string', () => {
  expect(getLinkAction('hoodpin://meets/42?other=1')?.payload).toHaveProperty('params', {
    meetId: '42',
  });
});

it('returns the path of a route', () => {
  expect(getRoutePath({ name: 'Thread', params: { threadId: '9' } })).toBe('threads/9');
});
