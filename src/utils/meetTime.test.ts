import { formatMeetSchedule } from './meetTime';

it.each([
  ['America/Chicago', '2027-01-09T17:00:00Z', 'Today, 8:00 – 11:00 AM'],
  ['America/Chicago', '2027-01-09T19:00:00Z', 'Today, 8:00 AM – 1:00 PM'],
  ['America/Chicago', '2027-01-10T13:00:00Z', 'Today, 8:00 AM – 7:00 AM'],
  ['America/Denver', '2027-01-09T17:00:00Z', 'Today, 7:00 – 10:00 AM MST'],
])('formats a meet in %s that ends at %s as "%s"', (timeZone, endAt, expectedText) => {
  const text = formatMeetSchedule({ startAt: '2027-01-09T14:00:00Z', endAt, timeZone }, Date.now());

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
