import { parseEcuPayloads } from './ecuResponses';
import { formatHexByte } from './hex';
import { ObdError, tryParse } from './ObdError';
import { isCan, type Protocol, type ResponseFormat } from './protocols';

const SYSTEM_LETTERS = 'PCBU';
const PADDING = '0000';

/** The first of the four `digits` holds the system letter and the code's first digit, two bits each. */
function formatTroubleCode(digits: string): string {
  const firstDigit = parseInt(digits.charAt(0), 16);
  return `${SYSTEM_LETTERS.charAt(Math.floor(firstDigit / 4))}${firstDigit % 4}${digits.slice(1)}`;
}

function decodeCodePayload(payload: number[], protocol: Protocol): string[] {
  // CAN puts a count before the codes. Older protocols pad each message to three codes.
  const codeCount = isCan(protocol) ? payload[0] : Math.ceil(payload.length / 2);
  const codeBytes = isCan(protocol) ? payload.slice(1) : payload;
  const digitGroups = codeBytes.map(formatHexByte).join('').match(/.{4}/g) ?? [];
  if (codeCount === undefined || digitGroups.length < codeCount) {
    throw new ObdError(
      'MALFORMED_RESPONSE',
      `payload has ${digitGroups.length} codes, but codeCount is ${codeCount}`,
    );
  }
  return digitGroups
    .slice(0, codeCount)
    .filter(digits => digits !== PADDING)
    .map(formatTroubleCode);
}

/**
 * Returns the distinct codes of all ECUs in a response to mode 03, sorted. Returns null if
 * `response` holds no valid answer: NO DATA or a damaged response does not mean "no codes".
 */
export function parseTroubleCodes(response: string, format: ResponseFormat): string[] | null {
  return tryParse(() => {
    const codes = parseEcuPayloads(response, '03', format).flatMap(payload =>
      decodeCodePayload(payload, format.protocol),
    );
    return [...new Set(codes)].sort();
  });
}
