import { formatCompactCount } from './compactCount';

it.each([
  [9999, '9,999'],
  [10_000, '10K'],
  [999_999, '999.9K'],
  [1_250_000, '1.2M'],
])('formats %i as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});
