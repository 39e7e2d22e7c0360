import fc from 'fast-check';
import cases from '../../../dev/testing/fixtures/elm327.json';
import { parseAdapterText, parseBatteryVolts, parseProtocolNumber } from './adapterResponses';
import { encodeAscii } from './CommandChannel';
import { parseEcuPayloads } from './ecuResponses';
import { formatHexByte } from './hex';
import { NegativeResponseError, ObdError } from './ObdError';
import {
  calculateBoostKpa,
  isManifoldSaturated,
  parseSensorValues,
  parseSupportedPids,
} from './pids';
import type { Protocol, ResponseFormat } from './protocols';
import { ResponseBuffer } from './ResponseBuffer';
import { parseTroubleCodes } from './troubleCodes';

const STATUSES = ['ok', 'no_data', 'negative_response', 'error'];

/** Runs the parser of `command`, and gives its result the fixture's shape. */
function parseResponse(response: string, command: string, format: ResponseFormat): object {
  switch (command) {
    case 'ATZ':
    case 'ATE0':
    case 'ATS0':
      return { text: parseAdapterText(response, command) };
    case 'ATDPN':
      return parseProtocolNumber(response);
    case 'ATRV':
      return { batteryVolts: parseBatteryVolts(response) };
    case '0100':
    case '0120':
      return { supportedPids: parseSupportedPids(response, command, format).map(formatHexByte) };
    case '03':
      // parseTroubleCodes returns null for every failure. This call throws the specific one.
      parseEcuPayloads(response, command, format);
      return { codes: parseTroubleCodes(response, format) };
    case '04':
      return { isCleared: parseEcuPayloads(response, command, format).length > 0 };
    default: {
      const values = parseSensorValues(response, command, format);
      return {
        values: {
          ...values,
          boostKpa: calculateBoostKpa(values),
          isManifoldSaturated: isManifoldSaturated(values) || undefined,
        },
      };
    }
  }
}

/** Converts an ObdError to the fixture's shape, and rethrows any other error. */
function decodeResponse(response: string, command: string, format: ResponseFormat) {
  try {
    return { status: 'ok', ...parseResponse(response, command, format) };
  } catch (error) {
    if (error instanceof NegativeResponseError) {
      return {
        status: 'negative_response',
        service: formatHexByte(error.service),
        responseCode: formatHexByte(error.responseCode),
      };
    }
    if (error instanceof ObdError) {
      return error.code === 'NO_DATA'
        ? { status: 'no_data' }
        : { status: 'error', error: error.code };
    }
    throw error;
  }
}

it.each(cases)(
  'decodes $id at every split index',
  ({ response, command, protocol, hasHeaders, expected }) => {
    const format = { protocol: protocol as Protocol, hasHeaders };

    for (let splitIndex = 0; splitIndex <= response.length; splitIndex += 1) {
      const buffer = new ResponseBuffer();
      const responses = [response.slice(0, splitIndex), response.slice(splitIndex)].flatMap(chunk =>
        buffer.appendBytes(encodeAscii(chunk)),
      );

      expect(responses.map(text => decodeResponse(text, command, format))).toEqual([expected]);
    }
  },
);

describe('any input ends in a result or an ObdError', () => {
  const formats = fc.record({
    protocol: fc.constantFrom<Protocol>('can11', 'can29', 'iso9141', 'j1850_vpw', 'unknown'),
    hasHeaders: fc.boolean(),
  });
  const options = { seed: 327, numRuns: 2000 };

  it('for arbitrary bytes', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({ maxLength: 200, size: 'max' }),
        fc.constantFrom(...cases),
        formats,
        (bytes, { command }, format) => {
          const responses = new ResponseBuffer().appendBytes(
            new Uint8Array([...bytes, ...encodeAscii('>')]),
          );

          for (const response of responses) {
            expect(STATUSES).toContain(decodeResponse(response, command, format).status);
          }
        },
      ),
      options,
    );
  });

  it('for a valid response with a damaged part', () => {
    const edits = fc.record({
      index: fc.nat(80),
      deleteCount: fc.nat(6),
      text: fc.string({ unit: fc.constantFrom(...'0123456789ABCDEF: \r'), maxLength: 6 }),
    });

    fc.assert(
      fc.property(
        fc.constantFrom(...cases),
        formats,
        edits,
        ({ response, command }, format, edit) => {
          const index = edit.index % response.length;
          const damaged =
            response.slice(0, index) + edit.text + response.slice(index + edit.deleteCount);

          expect(STATUSES).toContain(decodeResponse(damaged, command, format).status);
        },
      ),
      options,
    );
  });
});
