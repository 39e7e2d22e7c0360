import type { FakeBluetooth } from '../../../dev/fakes/FakeBluetooth';
import {
  createSimulation,
  getSentCommands,
  openSimulatedSession,
  runUntilSettled,
} from '../../../dev/testing/simulatedSession';
import { pollGauges, type GaugeValues } from './pollGauges';

const MULTI_PID_COMMAND = '010C0D05110B33';

async function startPolling(bluetooth: FakeBluetooth) {
  const session = await openSimulatedSession(bluetooth);
  const controller = new AbortController();
  const startedAtMs = Date.now();
  const updates: { elapsedMs: number; values: GaugeValues }[] = [];
  bluetooth.adapter!.commandLog.length = 0;
  const polling = pollGauges(
    session,
    values => updates.push({ elapsedMs: Date.now() - startedAtMs, values }),
    controller.signal,
  );
  return { updates, controller, polling };
}

function getSendIntervalsMs(bluetooth: FakeBluetooth): number[] {
  const timesMs = bluetooth.adapter!.commandLog.map(({ receivedAtMs }) => receivedAtMs);
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
}

it('refreshes all six gauges every 250 ms on a CAN adapter that takes 80 ms per command', async () => {
  const bluetooth = createSimulation('engineOff');
  const { updates } = await startPolling(bluetooth);
  const stopped = {
    rpm: 0,
    speedKph: 0,
    coolantCelsius: 71,
    throttlePercent: 0,
    manifoldKpa: 101,
    barometricKpa: 101,
    batteryVolts: 12.4,
  };
  const overheating = {
    rpm: 7350,
    speedKph: 212,
    coolantCelsius: 121,
    throttlePercent: 100,
    manifoldKpa: 255,
    barometricKpa: 101,
    batteryVolts: 11.4,
  };

  await jest.advanceTimersByTimeAsync(200);
  for (const scenarioName of ['overheating', 'engineOff', 'overheating'] as const) {
    bluetooth.car.setScenario(scenarioName);
    await jest.advanceTimersByTimeAsync(250);
  }

  expect(updates).toEqual([
    { elapsedMs: 160, values: stopped },
    { elapsedMs: 410, values: overheating },
    { elapsedMs: 660, values: stopped },
    { elapsedMs: 910, values: overheating },
  ]);
});

it('does not request a PID that the car lacks', async () => {
  const bluetooth = createSimulation('missingPid');
  await startPolling(bluetooth);

  await jest.advanceTimersByTimeAsync(200);

  expect(getSentCommands(bluetooth)).toEqual(['010C0D050B33', 'ATRV']);
});

it('falls back to single PIDs, and repeats the fast-changing ones first', async () => {
  const bluetooth = createSimulation('basicAdapter');
  await startPolling(bluetooth);

  await jest.advanceTimersByTimeAsync(900);

  expect(getSentCommands(bluetooth).join(' ')).toBe(
    '010C 010D 0111 010B 0105 0133 ATRV 010C 010D 0111 010B 010C',
  );
});

it('sends one request per 100 ms on J1850', async () => {
  const bluetooth = createSimulation('basicAdapter', { ATDPN: 'A2\r\r>' });
  await startPolling(bluetooth);

  await jest.advanceTimersByTimeAsync(400);

  expect(getSendIntervalsMs(bluetooth)).toEqual([100, 100, 100]);
});

it('keeps a value through two failed requests and drops it at the third', async () => {
  const bluetooth = createSimulation('overheating');
  const { updates } = await startPolling(bluetooth);
  await jest.advanceTimersByTimeAsync(200);

  bluetooth.scriptedResponses[MULTI_PID_COMMAND] = 'CAN ERROR\r\r>';
  await jest.advanceTimersByTimeAsync(750);

  expect(updates.map(({ values }) => values.rpm)).toEqual([7350, 7350, 7350, undefined]);
});

it('fails once the ignition has been turned off', async () => {
  const bluetooth = createSimulation('driving');
  const { polling } = await startPolling(bluetooth);

  bluetooth.car.setScenario('ignitionOff');

  await expect(runUntilSettled(polling)).rejects.toMatchObject({ code: 'NO_DATA' });
});

it('fails when the adapter disconnects', async () => {
  const { polling } = await startPolling(createSimulation('disconnect'));

  await expect(runUntilSettled(polling)).rejects.toMatchObject({ code: 'DISCONNECTED' });
});

it('sends nothing more after it is aborted', async () => {
  const bluetooth = createSimulation('driving');
  const { controller } = await startPolling(bluetooth);
  await jest.advanceTimersByTimeAsync(40);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentCommands(bluetooth)).toEqual([MULTI_PID_COMMAND]);
});
