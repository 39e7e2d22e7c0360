import { parseEcuPayloads } from './ecuResponses';
import { formatHexByte, parseHexBytes } from './hex';
import { ObdError } from './ObdError';
import type { ResponseFormat } from './protocols';

/** The mode 01 PIDs behind the gauges. `decode` takes the data bytes as one big-endian integer. */
export const SENSORS = {
  rpm: { pid: 0x0c, byteCount: 2, decode: (raw: number) => raw / 4 },
  speedKph: { pid: 0x0d, byteCount: 1, decode: (raw: number) => raw },
  coolantCelsius: { pid: 0x05, byteCount: 1, decode: (raw: number) => raw - 40 },
  throttlePercent: { pid: 0x11, byteCount: 1, decode: (raw: number) => (raw * 100) / 255 },
  manifoldKpa: { pid: 0x0b, byteCount: 1, decode: (raw: number) => raw },
  barometricKpa: { pid: 0x33, byteCount: 1, decode: (raw: number) => raw },
};

export type SensorName = keyof typeof SENSORS;
export type SensorValues = Partial<Record<SensorName, number>>;

export const SENSOR_NAMES = Object.keys(SENSORS) as SensorName[];

const MAX_MANIFOLD_KPA = 255;
/** The top bit of PID 01's first byte is the check-engine light, and the rest is the code count. */
const CHECK_ENGINE_LIGHT_BIT = 0x80;

export function buildSensorCommand(names: SensorName[]): string {
  return `01${names.map(name => formatHexByte(SENSORS[name].pid)).join('')}`;
}

function getRequestedPids(command: string): number[] {
  // An odd final digit is the number of frames that the adapter should wait for.
  return parseHexBytes(command.slice(2, command.length - (command.length % 2)));
}

function decodeSensorPayload(payload: number[], requestedPids: number[]): SensorValues {
  const values: SensorValues = {};
  for (let index = 0; index < payload.length;) {
    const pid = payload[index];
    const name = SENSOR_NAMES.find(candidate => SENSORS[candidate].pid === pid);
    if (!name || !requestedPids.includes(SENSORS[name].pid)) {
      throw new ObdError(
        'UNEXPECTED_RESPONSE',
        `pid ${pid} is not in requestedPids ${requestedPids}`,
      );
    }
    const { byteCount, decode } = SENSORS[name];
    const bytes = payload.slice(index + 1, index + 1 + byteCount);
    if (bytes.length < byteCount) {
      throw new ObdError('MALFORMED_RESPONSE', `${name} has ${bytes.length} of ${byteCount} bytes`);
    }
    values[name] = decode(bytes.reduce((raw, byte) => raw * 256 + byte));
    index += 1 + byteCount;
  }
  return values;
}

/** Where several ECUs report a value, the one with the lowest address has priority. */
export function parseSensorValues(
  response: string,
  command: string,
  format: ResponseFormat,
): SensorValues {
  const requestedPids = getRequestedPids(command);
  return parseEcuPayloads(response, command, format)
    .map(payload => decodeSensorPayload(payload, requestedPids))
    .reduce((merged, values) => ({ ...values, ...merged }));
}

/** Returns each ECU's data for a `command` that requests one four-byte PID. */
function parseFourBytePid(response: string, command: string, format: ResponseFormat): number[][] {
  const [requestedPid] = getRequestedPids(command);
  return parseEcuPayloads(response, command, format).map(([pid, ...bytes]) => {
    if (pid !== requestedPid) {
      throw new ObdError('UNEXPECTED_RESPONSE', `command ${command} got pid ${pid}`);
    }
    if (bytes.length < 4) {
      throw new ObdError('MALFORMED_RESPONSE', `pid ${pid} has ${bytes.length} of 4 bytes`);
    }
    return bytes.slice(0, 4);
  });
}

/** Decodes the bitmap of 0100, 0120 and so on. A PID is supported if any ECU supports it. */
export function parseSupportedPids(
  response: string,
  command: string,
  format: ResponseFormat,
): number[] {
  const [basePid = 0] = getRequestedPids(command);
  const pids = parseFourBytePid(response, command, format).flatMap(bitmap => {
    const bits = bitmap.flatMap(byte => [...byte.toString(2).padStart(8, '0')]);
    return bits.flatMap((bit, index) => (bit === '1' ? [basePid + index + 1] : []));
  });
  return [...new Set(pids)].sort((a, b) => a - b);
}

/** Sums the stored trouble codes that the ECUs report in a response to 0101. */
export function parseCodeCount(response: string, format: ResponseFormat): number {
  return parseFourBytePid(response, '0101', format).reduce(
    (codeCount, [statusByte = 0]) => codeCount + (statusByte % CHECK_ENGINE_LIGHT_BIT),
    0,
  );
}

/** Negative under vacuum, and undefined unless both pressures are known. */
export function calculateBoostKpa({
  manifoldKpa,
  barometricKpa,
}: SensorValues): number | undefined {
  return manifoldKpa === undefined || barometricKpa === undefined
    ? undefined
    : manifoldKpa - barometricKpa;
}

/** PID 0B is one byte, so at its maximum the calculated boost is only a lower bound. */
export function isManifoldSaturated({ manifoldKpa }: SensorValues): boolean {
  return manifoldKpa === MAX_MANIFOLD_KPA;
}
