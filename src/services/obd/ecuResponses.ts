import { parseResponseLines } from './adapterResponses';
import { assembleMessages } from './frames';
import { NegativeResponseError, ObdError } from './ObdError';
import type { ResponseFormat } from './protocols';

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE = 0x7f;

/**
 * Returns the bytes after the service byte of each positive response to `command`, the lowest ECU
 * address first. Throws an ObdError if there is none.
 */
export function parseEcuPayloads(
  response: string,
  command: string,
  format: ResponseFormat,
): number[][] {
  const service = parseInt(command.slice(0, 2), 16);
  const messages = assembleMessages(parseResponseLines(response, command), format);
  const payloads = messages
    .filter(message => message[0] === service + POSITIVE_RESPONSE_OFFSET)
    .map(message => message.slice(1));
  if (payloads.length > 0) {
    return payloads;
  }

  // The last one counts, because "response pending" may precede it.
  const responseCode = messages
    .filter(message => message[0] === NEGATIVE_RESPONSE && message[1] === service)
    .pop()?.[2];
  if (responseCode !== undefined) {
    throw new NegativeResponseError(service, responseCode);
  }
  throw new ObdError('UNEXPECTED_RESPONSE', `no message answers command ${command}`);
}

/** Inspects a response to 0100, because some adapters acknowledge ATH1 and then ignore it. */
export function detectHeaders(response: string): boolean {
  return !parseResponseLines(response, '0100').some(line => /^41 ?00/.test(line));
}
