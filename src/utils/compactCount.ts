import { formatNumber } from './locale';

/** Abbreviates a count from 10,000 on, rounding down. Hermes has no compact notation on iOS. */
export function formatCompactCount(count: number): string {
  if (count < 10_000) {
    return formatNumber(count);
  }
  const [divisor, suffix] = count < 1_000_000 ? [1000, 'K'] : [1_000_000, 'M'];
  const value = Math.floor((count * 10) / divisor) / 10;
  return formatNumber(value, Number.isInteger(value) ? 0 : 1) + suffix;
}
