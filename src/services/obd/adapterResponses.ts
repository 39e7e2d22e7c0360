import { ObdError, type ObdErrorCode } from './ObdError';

const ERROR_PATTERNS: [RegExp, ObdErrorCode][] = [
  [/^\?$/, 'UNKNOWN_COMMAND'],
  [/NO DATA/, 'NO_DATA'],
  [/UNABLE TO CONNECT/, 'UNABLE_TO_CONNECT'],
  [/^BUS INIT.*ERROR/, 'BUS_INIT_ERROR'],
  [/CAN ERROR/, 'CAN_ERROR'],
  [/STOPPED/, 'STOPPED'],
  [/LV RESET/, 'LV_RESET'],
  [/ERROR|BUS BUSY|BUFFER FULL|^ERR\d\d/, 'BUS_ERROR'],
];
const PROGRESS_PATTERN = /^(SEARCHING|BUS INIT)/;

/**
 * Returns the lines of `response` without the echo of `command`, progress messages, NUL bytes and
 * the prompt. Throws an ObdError if the adapter printed an error.
 */
export function parseResponseLines(response: string, command: string): string[] {
  const lines = response
    .replace(/[\0>]/g, '')
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(line => line !== '' && line !== command);

  for (const [pattern, code] of ERROR_PATTERNS) {
    const errorLine = lines.find(line => pattern.test(line));
    if (errorLine) {
      throw new ObdError(code, `command ${command} got "${errorLine}"`);
    }
  }
  return lines.filter(line => !PROGRESS_PATTERN.test(line));
}

export function parseAdapterText(response: string, command: string): string {
  return parseResponseLines(response, command).join(' ');
}

function parseMatchingText(response: string, command: string, pattern: RegExp): string {
  const text = parseAdapterText(response, command);
  if (!pattern.test(text)) {
    throw new ObdError('MALFORMED_RESPONSE', `command ${command} got "${text}"`);
  }
  return text;
}

export function parseBatteryVolts(response: string): number {
  return parseFloat(parseMatchingText(response, 'ATRV', /^\d{1,2}(\.\d+)? ?V?$/i));
}

export function parseProtocolNumber(response: string): {
  protocolNumber: number;
  isAutoDetected: boolean;
} {
  const text = parseMatchingText(response, 'ATDPN', /^A?[0-9A-C]$/);
  return { protocolNumber: parseInt(text.slice(-1), 16), isAutoDetected: text.length === 2 };
}
