import { isAxiosError } from 'axios';
import { useState } from 'react';
import { SimulatedConvoy } from '../convoy/SimulatedConvoy';
import { PanelSection } from './controls';

const SCENARIOS = [
  { name: 'isBenDroppingBack', label: 'Ben drops back' },
  { name: 'isJoSignalLost', label: 'Jo loses signal (greyed after 60 s)' },
] as const;

export function ConvoyControls() {
  const [convoy, setConvoy] = useState<SimulatedConvoy>();
  const [inviteCode, setInviteCode] = useState('');
  const [errorMessage, setErrorMessage] = useState('');

  async function stopConvoy(runningConvoy: SimulatedConvoy): Promise<void> {
    await runningConvoy.stopSimulation().finally(() => setConvoy(undefined));
  }

  async function startConvoy(): Promise<void> {
    const newConvoy = new SimulatedConvoy();
    setConvoy(newConvoy);
    setErrorMessage('');
    try {
      await (inviteCode ? newConvoy.joinCruise(inviteCode) : newConvoy.hostCruise());
    } catch (error) {
      setErrorMessage((isAxiosError(error) && error.response?.data.message) || String(error));
      await stopConvoy(newConvoy);
    }
  }

  if (convoy) {
    return (
      <PanelSection title="Simulated convoy">
        {SCENARIOS.map(({ name, label }) => (
          <label key={name}>
            <input type="checkbox" onChange={event => (convoy[name] = event.target.checked)} />{' '}
            {label}
          </label>
        ))}
        <button onClick={() => stopConvoy(convoy)}>Stop the convoy</button>
      </PanelSection>
    );
  }
  return (
    <PanelSection title="Simulated convoy">
      <button onClick={startConvoy}>
        {inviteCode ? 'Join my cruise' : 'Invite me to a convoy'}
      </button>
      <input
        aria-label="Your cruise's code"
        placeholder="or your code"
        size={10}
        value={inviteCode}
        onChange={event => setInviteCode(event.target.value)}
      />
      <p>{errorMessage}</p>
    </PanelSection>
  );
}
