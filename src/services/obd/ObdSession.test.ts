import {
  createSimulation,
  getSentCommands,
  openSimulatedSession,
  runUntilSettled,
} from '../../../dev/testing/simulatedSession';

const NO_DATA = 'NO DATA\r\r>';

describe('opening a session', () => {
  it('resets the adapter, finds the protocol and probes a multi-PID request', async () => {
    const bluetooth = createSimulation('driving');

    await openSimulatedSession(bluetooth);

    expect(getSentCommands(bluetooth).join(' ')).toBe(
      'ATZ ATE0 ATH1 ATL0 ATSP0 0100 ATDPN 0120 010C0D05110B33',
    );
  });

  it('continues if the adapter refuses to turn echo off and headers on', async () => {
    const session = await openSimulatedSession(
      createSimulation('overheating', { ATE0: '?\r\r>', ATH1: '?\r\r>' }),
    );

    expect(await runUntilSettled(session.readSensors(['rpm']))).toEqual({ rpm: 7350 });
  });

  it('rejects a device that never answers ATZ', async () => {
    await expect(
      openSimulatedSession(createSimulation('driving', { ATZ: '' })),
    ).rejects.toMatchObject({ code: 'NOT_ELM327' });
  });

  it('disconnects if the ignition is off', async () => {
    const bluetooth = createSimulation('ignitionOff');

    await expect(openSimulatedSession(bluetooth)).rejects.toMatchObject({
      code: 'UNABLE_TO_CONNECT',
    });
    expect(bluetooth.adapter!.isConnected).toBe(false);
  });

  it('disconnects if it was aborted while Bluetooth was connecting', async () => {
    const bluetooth = createSimulation('driving');
    const controller = new AbortController();

    const opening = openSimulatedSession(bluetooth, controller.signal);
    controller.abort();

    await expect(opening).rejects.toMatchObject({ code: 'DISCONNECTED' });
    expect(bluetooth.adapter!.isConnected).toBe(false);
  });
});

describe('sending commands', () => {
  it('gives concurrent requests their own responses', async () => {
    const session = await openSimulatedSession(createSimulation('misfire'));

    const results = await runUntilSettled(
      Promise.all([session.readBatteryVolts(), session.readTroubleCodes()]),
    );

    expect(results).toEqual([12.4, ['P0301']]);
  });

  it('treats a response without a prompt as a disconnect', async () => {
    const session = await openSimulatedSession(createSimulation('driving', { ATRV: '12.' }));

    await expect(runUntilSettled(session.readBatteryVolts())).rejects.toMatchObject({
      code: 'DISCONNECTED',
    });
  });

  it('repeats the handshake after a low-voltage reset', async () => {
    const bluetooth = createSimulation('driving', { '010C': 'LV RESET\r\r>' });
    const session = await openSimulatedSession(bluetooth);

    await runUntilSettled(session.readSensors(['rpm']));

    expect(getSentCommands(bluetooth).join(' ')).toContain(' 010C ATZ ATE0 ATH1');
  });
});

describe('reading codes', () => {
  it('takes NO DATA as no codes if PID 01 reports a count of 0', async () => {
    const session = await openSimulatedSession(createSimulation('engineOff', { '03': NO_DATA }));

    expect(await runUntilSettled(session.readTroubleCodes())).toEqual([]);
  });

  it('fails on NO DATA if PID 01 reports a code', async () => {
    const session = await openSimulatedSession(createSimulation('misfire', { '03': NO_DATA }));

    await expect(runUntilSettled(session.readTroubleCodes())).rejects.toMatchObject({
      code: 'NO_DATA',
    });
  });
});

describe('clearing codes', () => {
  it('sends no mode 04 while the engine runs', async () => {
    const bluetooth = createSimulation('misfireDriving');
    const session = await openSimulatedSession(bluetooth);

    await expect(runUntilSettled(session.clearTroubleCodes())).rejects.toMatchObject({
      code: 'ENGINE_RUNNING',
    });
    expect(getSentCommands(bluetooth)).not.toContain('04');
  });

  it('does not take a missing RPM response as 0', async () => {
    const bluetooth = createSimulation('misfire', { '010C': NO_DATA });
    const session = await openSimulatedSession(bluetooth);

    await expect(runUntilSettled(session.clearTroubleCodes())).rejects.toMatchObject({
      code: 'RPM_UNAVAILABLE',
    });
    expect(getSentCommands(bluetooth)).not.toContain('04');
  });

  it('fails if the ECU refuses', async () => {
    const session = await openSimulatedSession(
      createSimulation('misfire', { '04': '7E8 03 7F 04 22\r\r>' }),
    );

    await expect(runUntilSettled(session.clearTroubleCodes())).rejects.toMatchObject({
      responseCode: 0x22,
    });
  });

  it('waits 5 s if the last response is "pending"', async () => {
    const session = await openSimulatedSession(
      createSimulation('misfire', { '04': '7E8 03 7F 04 78\r\r>' }),
    );
    const startedAtMs = Date.now();

    await runUntilSettled(session.clearTroubleCodes());

    expect(Date.now() - startedAtMs).toBe(5160);
  });
});
