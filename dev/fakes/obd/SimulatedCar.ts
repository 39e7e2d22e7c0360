import { SCENARIOS, type EngineState, type Scenario, type ScenarioName } from './scenarios';

const BAROMETRIC_KPA = 101;
const PIDS = [0x01, 0x05, 0x0b, 0x0c, 0x0d, 0x11, 0x20, 0x33];

function encodeInteger(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => Math.floor(Math.round(value) / 256 ** (byteCount - 1 - index)) % 256,
  );
}

function encodeBitmap(pids: number[], basePid: number): number[] {
  const bitmap = pids
    .filter(pid => pid > basePid && pid <= basePid + 32)
    .reduce((sum, pid) => sum + 2 ** (basePid + 32 - pid), 0);
  return encodeInteger(bitmap, 4);
}

function encodeTroubleCode(code: string): number[] {
  return encodeInteger('PCBU'.indexOf(code.charAt(0)) * 0x4000 + parseInt(code.slice(1), 16), 2);
}

/** An engine ECU. It shares no encoding code with the app, so that the two check each other. */
export class SimulatedCar {
  scenario: Scenario = SCENARIOS.driving;
  codes: string[] = [];
  private startedAtMs = Date.now();

  setScenario(name: ScenarioName): void {
    this.scenario = SCENARIOS[name];
    this.codes = this.scenario.codes ?? [];
    this.startedAtMs = Date.now();
  }

  getEngineState(): EngineState {
    return this.scenario.getEngineState(Date.now() - this.startedAtMs);
  }

  /** Returns the response's bytes, or null if the ECU does not answer. */
  answerRequest([service, ...pids]: number[]): number[] | null {
    if (this.scenario.isIgnitionOff) {
      return null;
    }
    switch (service) {
      case 0x01: {
        const payload = pids.flatMap(pid => this.encodePid(pid));
        return payload.length > 0 ? [0x41, ...payload] : null;
      }
      case 0x03:
        return [0x43, this.codes.length, ...this.codes.flatMap(encodeTroubleCode)];
      case 0x04:
        return this.clearCodes();
      default:
        return null;
    }
  }

  private clearCodes(): number[] {
    if (this.getEngineState().rpm > 0) {
      return [0x7f, 0x04, 0x22];
    }
    this.codes = [];
    return [0x44];
  }

  private encodePid(pid: number): number[] {
    const { unsupportedPids = [] } = this.scenario;
    const supportedPids = PIDS.filter(candidate => !unsupportedPids.includes(candidate));
    const state = this.getEngineState();
    const dataByPid: Record<number, number[]> = {
      0x00: encodeBitmap(supportedPids, 0x00),
      0x01: [this.codes.length > 0 ? 0x80 + this.codes.length : 0, 0x07, 0x65, 0x00],
      0x05: encodeInteger(state.coolantCelsius + 40, 1),
      0x0b: encodeInteger(state.manifoldKpa, 1),
      0x0c: encodeInteger(state.rpm * 4, 2),
      0x0d: encodeInteger(state.speedKph, 1),
      0x11: encodeInteger(state.throttlePercent * 2.55, 1),
      0x20: encodeBitmap(supportedPids, 0x20),
      0x33: [BAROMETRIC_KPA],
    };
    const data = dataByPid[pid];
    return data && !unsupportedPids.includes(pid) ? [pid, ...data] : [];
  }
}
