import { act, screen } from '@testing-library/react-native';
import type { ScenarioName } from '../../../dev/fakes/obd/scenarios';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { getSentCommands } from '../../../dev/testing/simulatedSession';
import { foregroundChanged } from '../../store/deviceSlice';
import { codesRead } from '../../store/scanner/scannerSlice';
import { ScannerScreen } from './ScannerScreen';

const EXPLAIN_ROUTE = 'POST /assistant/explain';
const EXPLANATION = { code: 'P1443', text: 'The vent valve is stuck.' };

function advanceTime(durationMs = 1500): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function setForeground({ store }: TestRuntime, isForeground: boolean): Promise<unknown> {
  return act(async () => store.dispatch(foregroundChanged(isForeground)));
}

function renderScanner(runtime: TestRuntime) {
  return renderScreen(ScannerScreen, runtime, { carId: 'car-1' });
}

async function connectAdapter(scenarioName: ScenarioName, handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime(handlers);
  const { bluetooth } = runtime.services;
  bluetooth.car.setScenario(scenarioName);
  const { user } = await renderScanner(runtime);
  await user.press(await screen.findByText('OBDII'));
  // The first period covers the handshake, and the second the requests of the effects that it starts.
  await advanceTime();
  await advanceTime();
  return { runtime, bluetooth, user };
}

async function openCodesTab(scenarioName: ScenarioName, handlers: RequestHandlers = {}) {
  const result = await connectAdapter(scenarioName, handlers);
  await result.user.press(screen.getByRole('tab', { name: /^Codes/ }));
  return result;
}

describe('connecting', () => {
  it('opens Settings after the permission was refused', async () => {
    const runtime = createTestRuntime();
    runtime.services.bluetooth.permission = 'denied';
    const { user } = await renderScanner(runtime);

    await user.press(await screen.findByText('Open Settings'));

    expect(runtime.services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('lists adapters on return from Settings with the permission', async () => {
    const runtime = createTestRuntime();
    runtime.services.bluetooth.permission = 'denied';
    await renderScanner(runtime);

    await setForeground(runtime, false);
    runtime.services.bluetooth.permission = 'granted';
    await setForeground(runtime, true);

    expect(await screen.findByText('OBDII')).toBeOnTheScreen();
  });

  it('lists adapters once Bluetooth is turned on', async () => {
    const runtime = createTestRuntime();
    runtime.services.bluetooth.setState('off');
    await renderScanner(runtime);
    await screen.findByText('Bluetooth is off');

    await act(async () => runtime.services.bluetooth.setState('on'));

    expect(await screen.findByText('OBDII')).toBeOnTheScreen();
  });

  it('asks for the ignition if the car does not answer', async () => {
    await connectAdapter('ignitionOff');

    expect(screen.getByText('Turn the ignition on')).toBeOnTheScreen();
  });
});

describe('gauges', () => {
  it('shows a dash for an unsupported PID', async () => {
    await connectAdapter('missingPid');

    expect(screen.getByLabelText('Throttle: not reported')).toHaveTextContent(/—/);
  });

  it('stops polling in the background', async () => {
    const { runtime, bluetooth } = await connectAdapter('driving');

    await setForeground(runtime, false);
    bluetooth.adapter!.commandLog.length = 0;
    await advanceTime();

    expect(getSentCommands(bluetooth)).toEqual([]);
  });

  it('disconnects when the screen is left', async () => {
    const { bluetooth } = await connectAdapter('driving');

    await screen.unmountAsync();

    expect(bluetooth.adapter!.isConnected).toBe(false);
  });
});

describe('codes', () => {
  it('shows the saved readings without an adapter', async () => {
    const runtime = createTestRuntime();
    runtime.store.dispatch(
      codesRead({ carId: 'car-1', codes: ['P0301'], readAt: '2027-01-02T14:00:00Z' }),
    );
    const { user } = await renderScanner(runtime);

    await user.press(screen.getByText('Codes · 1'));

    expect(screen.getByText('Cylinder 1 misfire')).toBeOnTheScreen();
  });

  it('asks the server once about an unknown code', async () => {
    const { runtime, user } = await openCodesTab('unknownCode', {
      [EXPLAIN_ROUTE]: () => EXPLANATION,
    });
    await screen.findByText(EXPLANATION.text);

    await user.press(screen.getByText('Gauges'));
    await user.press(screen.getByText('Codes · 1'));

    expect(runtime.http.requests).toMatchObject([
      { route: EXPLAIN_ROUTE, data: { code: 'P1443' } },
    ]);
  });

  it('retries a failed explanation', async () => {
    const { runtime, user } = await openCodesTab('unknownCode', {
      [EXPLAIN_ROUTE]: createRefusal(429, 'assistant_busy'),
    });
    const retryButton = await screen.findByText('Retry');

    runtime.http.handlers[EXPLAIN_ROUTE] = () => EXPLANATION;
    await user.press(retryButton);

    expect(await screen.findByText(EXPLANATION.text)).toBeOnTheScreen();
  });

  it('keeps the codes if the confirmation is cancelled', async () => {
    const { bluetooth, user } = await openCodesTab('misfire');
    await user.press(screen.getByText('Clear codes'));

    await user.press(await screen.findByText('Cancel'));
    await advanceTime();

    expect(bluetooth.car.codes).toEqual(['P0301']);
  });

  it('does not clear if the engine was started during the confirmation', async () => {
    const { bluetooth, user } = await openCodesTab('misfire');
    await user.press(screen.getByText('Clear codes'));
    await screen.findByText('Clear all codes?');

    bluetooth.car.setScenario('misfireDriving');
    await user.press(screen.getByText('Clear codes'));

    expect(await screen.findByText(/^Turn the engine off/)).toBeOnTheScreen();
    expect(getSentCommands(bluetooth)).not.toContain('04');
  });
});
