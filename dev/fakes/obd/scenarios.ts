export interface EngineState {
  rpm: number;
  speedKph: number;
  coolantCelsius: number;
  throttlePercent: number;
  manifoldKpa: number;
  batteryVolts: number;
}

export interface Scenario {
  label: string;
  getEngineState(elapsedMs: number): EngineState;
  codes?: string[];
  unsupportedPids?: number[];
  isIgnitionOff?: boolean;
  /** A cheap clone: it ignores ATH1 and answers only the first PID of a request. */
  isBasicAdapter?: boolean;
  /** The time from connecting until the adapter drops the connection. */
  disconnectAfterMs?: number;
}

const STOPPED: EngineState = {
  rpm: 0,
  speedKph: 0,
  coolantCelsius: 71,
  throttlePercent: 0,
  manifoldKpa: 101,
  batteryVolts: 12.4,
};

const FAST_IDLE: EngineState = {
  rpm: 1726,
  speedKph: 0,
  coolantCelsius: 83,
  throttlePercent: 18,
  manifoldKpa: 33,
  batteryVolts: 14.2,
};

const OVERHEATING: EngineState = {
  rpm: 7350,
  speedKph: 212,
  coolantCelsius: 121,
  throttlePercent: 100,
  manifoldKpa: 255,
  batteryVolts: 11.4,
};

const DRIVE_CYCLE_MS = 16_000;

/** Accelerates and coasts in one gear. The load peaks while the speed rises fastest. */
function getDrivingState(elapsedMs: number): EngineState {
  const phase = (2 * Math.PI * elapsedMs) / DRIVE_CYCLE_MS;
  const speedKph = 85 + 40 * Math.sin(phase);
  const load = (1 + Math.cos(phase)) / 2;
  return {
    rpm: speedKph * 45,
    speedKph,
    coolantCelsius: 90 + 2 * Math.sin(phase),
    throttlePercent: 8 + 74 * load,
    manifoldKpa: 35 + 160 * load,
    batteryVolts: 14.1,
  };
}

export const SCENARIOS = {
  driving: { label: 'Driving', getEngineState: getDrivingState },
  engineOff: { label: 'Engine off', getEngineState: () => STOPPED },
  misfire: { label: 'P0301, engine off', getEngineState: () => STOPPED, codes: ['P0301'] },
  misfireDriving: { label: 'P0301, driving', getEngineState: getDrivingState, codes: ['P0301'] },
  unknownCode: { label: 'Unknown code', getEngineState: () => STOPPED, codes: ['P1443'] },
  missingPid: {
    label: 'No throttle PID',
    getEngineState: getDrivingState,
    unsupportedPids: [0x11],
  },
  overheating: {
    label: 'Overheating',
    getEngineState: () => OVERHEATING,
    codes: ['P0133', 'P0217', 'P0456'],
  },
  basicAdapter: { label: 'Basic adapter', getEngineState: () => FAST_IDLE, isBasicAdapter: true },
  ignitionOff: { label: 'Ignition off', getEngineState: () => STOPPED, isIgnitionOff: true },
  disconnect: {
    label: 'Disconnect after 5 s',
    getEngineState: getDrivingState,
    disconnectAfterMs: 5000,
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
