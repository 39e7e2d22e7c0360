import { formatAge, formatCalendarDate, getCalendarDate } from './time';

it('dates 21:00 in Chicago on the local day', () => {
  expect(getCalendarDate(new Date('2026-05-01T21:00:00-05:00'))).toBe('2026-05-01');
});

it('formats a calendar date without shifting it', () => {
  expect(formatCalendarDate('2026-05-01', { month: 'short', day: 'numeric' })).toBe('May 1');
});

it.each([
  ['2027-01-09T13:59:30Z', 'just now'],
  ['2027-01-09T13:55:00Z', '5 min'],
  ['2027-01-09T12:00:00Z', '2 h'],
  ['2027-01-06T14:00:00Z', '3 d'],
  ['2026-12-20T14:00:00Z', 'Dec 20'],
])('describes the age of %s as %j', (instant, expectedLabel) => {
  expect(formatAge(instant, Date.parse('2027-01-09T14:00:00Z'))).toBe(expectedLabel);
});
