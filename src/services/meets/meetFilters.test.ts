import { buildMeet } from '../../../dev/testing/fixtures';
import { getFilterParams, sortMeets } from './meetFilters';

it("limits today to the phone's calendar day", () => {
  expect(
    getFilterParams({ type: undefined, day: 'today' }, Date.parse('2027-01-10T03:00:00Z')),
  ).toEqual({
    endsAfter: '2027-01-09T06:00:00.000Z',
    startsBefore: '2027-01-10T06:00:00.000Z',
  });
});

it.each([
  ['Monday', '2027-01-04T18:00:00Z'],
  ['Sunday', '2027-01-10T18:00:00Z'],
])("on a %s, takes that week's Friday evening to Sunday as the weekend", (_weekday, now) => {
  expect(getFilterParams({ type: undefined, day: 'weekend' }, Date.parse(now))).toEqual({
    endsAfter: '2027-01-08T23:00:00.000Z',
    startsBefore: '2027-01-11T06:00:00.000Z',
  });
});

it.each([
  ['time', ['early', 'near']],
  ['distance', ['near', 'early']],
] as const)('sorts by %s', (order, expectedIds) => {
  const nearMeet = buildMeet({ id: 'near' });
  const earlyMeet = buildMeet({ id: 'early', lat: 43, startAt: '2027-01-09T10:00:00.000Z' });

  expect(sortMeets([nearMeet, earlyMeet], order, nearMeet).map(meet => meet.id)).toEqual(
    expectedIds,
  );
});
