import { ObdError } from './ObdError';

export function formatHexByte(byte: number): string {
  return byte.toString(16).toUpperCase().padStart(2, '0');
}

/** Decodes uppercase hexadecimal digits without separators. */
export function parseHexBytes(digits: string): number[] {
  if (digits.length % 2 !== 0 || /[^0-9A-F]/.test(digits)) {
    throw new ObdError('MALFORMED_RESPONSE', `digits "${digits}" are not hexadecimal bytes`);
  }
  return (digits.match(/../g) ?? []).map(pair => parseInt(pair, 16));
}
