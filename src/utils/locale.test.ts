import { formatDate } from './locale';

it("formats in the phone's zone if it does not know the given one", () => {
  expect(
    formatDate('2027-01-09T14:00:00Z', {
      hour: '2-digit',
      hourCycle: 'h23',
      timeZone: 'Mars/Olympus',
    }),
  ).toBe('08');
});
