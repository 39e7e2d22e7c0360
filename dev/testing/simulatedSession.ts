import { openObdSession, type ObdSession } from '../../src/services/obd/ObdSession';
import { FakeBluetooth, SIMULATED_ADAPTER_ID } from '../fakes/FakeBluetooth';
import type { ScenarioName } from '../fakes/obd/scenarios';

/** Advances the simulated clock from timer to timer until `promise` settles. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  while (!isSettled) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

export function createSimulation(
  scenarioName: ScenarioName,
  scriptedResponses: Record<string, string> = {},
): FakeBluetooth {
  const bluetooth = new FakeBluetooth();
  bluetooth.car.setScenario(scenarioName);
  Object.assign(bluetooth.scriptedResponses, scriptedResponses);
  return bluetooth;
}

export function openSimulatedSession(
  bluetooth: FakeBluetooth,
  signal = new AbortController().signal,
): Promise<ObdSession> {
  return runUntilSettled(openObdSession(bluetooth, SIMULATED_ADAPTER_ID, signal));
}

export function getSentCommands(bluetooth: FakeBluetooth): string[] {
  return bluetooth.adapter!.commandLog.map(({ command }) => command);
}
