import type { VehicleCapabilities } from './handshake';
import { ObdError } from './ObdError';
import type { ObdSession } from './ObdSession';
import type { SensorName } from './pids';
import { waitForIntervalEnd } from './timing';

export const REFRESH_INTERVAL_MS = 250;
/** A value is dropped after this many failed requests in a row, so one lost frame causes no flicker. */
const MAX_MISS_COUNT = 3;
/** Long enough for the ECU to be silent while the engine cranks. */
const ECU_TIMEOUT_MS = 5000;
const SLOW_SENSOR_NAMES: SensorName[] = ['coolantCelsius', 'barometricKpa'];
/** With single-PID requests, the slow sensors and the battery are read once in this many cycles. */
const SLOW_CYCLE_PERIOD = 8;

type ValueName = SensorName | 'batteryVolts';
export type GaugeValues = Partial<Record<ValueName, number>>;

interface CyclePlan {
  /** The sensors of each request. */
  requests: SensorName[][];
  readsBattery: boolean;
}

function planCycle(
  { sensorNames, supportsMultiPid }: VehicleCapabilities,
  cycleIndex: number,
): CyclePlan {
  if (supportsMultiPid) {
    return { requests: [sensorNames], readsBattery: true };
  }
  const isFullCycle = cycleIndex % SLOW_CYCLE_PERIOD === 0;
  const fastNames = sensorNames.filter(name => !SLOW_SENSOR_NAMES.includes(name));
  const slowNames = sensorNames.filter(name => SLOW_SENSOR_NAMES.includes(name));
  const names = isFullCycle ? [...fastNames, ...slowNames] : fastNames;
  return { requests: names.map(name => [name]), readsBattery: isFullCycle };
}

/**
 * Reports all current values after each cycle until `signal` is aborted. Rejects with NO_DATA if
 * the car stops answering, and with DISCONNECTED if the adapter does.
 */
export async function pollGauges(
  session: ObdSession,
  onValues: (values: GaugeValues) => void,
  signal: AbortSignal,
): Promise<void> {
  const values: GaugeValues = {};
  const missCounts = new Map<ValueName, number>();
  let lastAnswerAtMs = Date.now();

  function recordValue(name: ValueName, value: number | null): void {
    const missCount = value === null ? (missCounts.get(name) ?? 0) + 1 : 0;
    missCounts.set(name, missCount);
    if (value !== null) {
      values[name] = value;
    } else if (missCount >= MAX_MISS_COUNT) {
      delete values[name];
    }
  }

  async function runCycle({ requests, readsBattery }: CyclePlan): Promise<void> {
    for (const names of requests) {
      const requestedAtMs = Date.now();
      const sensorValues = await session.readSensors(names);
      if (signal.aborted) {
        return;
      }
      if (Object.keys(sensorValues).length > 0) {
        lastAnswerAtMs = Date.now();
      } else if (requestedAtMs - lastAnswerAtMs > ECU_TIMEOUT_MS) {
        throw new ObdError('NO_DATA', `no ECU answered for ${ECU_TIMEOUT_MS} ms`);
      }
      names.forEach(name => recordValue(name, sensorValues[name] ?? null));
    }
    if (readsBattery) {
      recordValue('batteryVolts', await session.readBatteryVolts());
    }
    onValues({ ...values });
  }

  for (let cycleIndex = 0; !signal.aborted; cycleIndex += 1) {
    const startedAtMs = Date.now();
    await runCycle(planCycle(session.capabilities, cycleIndex));
    await waitForIntervalEnd(startedAtMs, REFRESH_INTERVAL_MS);
  }
}
