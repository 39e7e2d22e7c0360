import {
  buildCruise,
  buildCruiseMember,
  buildSnapshot,
  buildTestConvoy,
  LOST_SIGNAL,
} from '../../../dev/testing/fixtures';

it("orders the members as the server's snapshot does", () => {
  const snapshot = buildSnapshot();
  snapshot.members.reverse();

  expect(buildTestConvoy(snapshot)).toMatchObject({
    position: 3,
    ahead: { name: 'Jo' },
    behind: { name: 'Maya' },
  });
});

it.each([
  [2000, false],
  [2001, true],
])("with another member's gap of %i m sets isSplit to %s", (gapMeters, isSplit) => {
  expect(buildTestConvoy(buildSnapshot({ ben: { gapMeters } })).isSplit).toBe(isSplit);
});

it('hides both gaps next to a lost signal', () => {
  const { members } = buildTestConvoy(buildSnapshot({ jo: LOST_SIGNAL }));

  expect(members.map(member => member.gapMeters)).toEqual([null, 500, null, null]);
});

it.each([
  [60_000, 0],
  [60_001, 4],
])('%i ms after the last snapshot has %i lost signals', (elapsedMs, expectedCount) => {
  const { members } = buildTestConvoy(buildSnapshot(), { nowMs: Date.now() + elapsedMs });

  expect(members.filter(member => member.isSignalLost)).toHaveLength(expectedCount);
});

it("loses no signal when the phone's clock is a year ahead", () => {
  const snapshot = buildSnapshot();
  jest.setSystemTime(new Date('2028-01-09T14:00:00Z'));

  expect(buildTestConvoy(snapshot).me?.isSignalLost).toBe(false);
});

it('takes the user out of the order before the server has confirmed a pause', () => {
  expect(buildTestConvoy(buildSnapshot(), { isPaused: true }).position).toBeNull();
});

it("ignores another cruise's snapshot", () => {
  expect(buildTestConvoy({ ...buildSnapshot(), cruiseId: 'cruise-2' }).position).toBeNull();
});

it('uses the handles of members who share a first name', () => {
  const cruise = buildCruise({
    members: [buildCruiseMember('jo', 'Jo Okafor'), buildCruiseMember('ben', 'Jo Novak')],
  });

  const { members } = buildTestConvoy(buildSnapshot(), { cruise });

  expect(members.map(member => member.name)).toEqual(['@jo', '@ben']);
});
