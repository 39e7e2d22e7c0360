import { formatOdometer, parseOdometer } from './odometer';

it.each(['48390', '48,390', '48.390', '48 390', '48390.4'])('reads %j as 48,390 km', text => {
  expect(parseOdometer(text, 'metric')).toBe(48_390_000);
});

it.each(['-1', '48k', '12345678'])('rejects %j', text => {
  expect(parseOdometer(text, 'metric')).toBeNull();
});

it('shows a reading in miles as it was typed', () => {
  expect(formatOdometer(parseOdometer('48,391 mi', 'metric')!, 'imperial')).toBe('48,391 mi');
});
