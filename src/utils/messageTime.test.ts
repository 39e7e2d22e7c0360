import { formatThreadTime } from './messageTime';

it.each([
  ['2027-01-09T00:05:00-06:00', /^12:05\sAM$/],
  ['2027-01-08T23:55:00-06:00', /^Yesterday$/],
  ['2027-01-03T12:00:00-06:00', /^Sun$/],
  ['2027-01-02T12:00:00-06:00', /^Jan 2$/],
  ['2026-12-31T12:00:00-06:00', /^Dec 31, 2026$/],
])('formats %s on 9 January as %s', (instant, expected) => {
  expect(formatThreadTime(instant, Date.parse('2027-01-09T08:00:00-06:00'))).toMatch(expected);
});
