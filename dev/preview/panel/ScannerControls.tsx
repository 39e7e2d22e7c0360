import { useState } from 'react';
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from '../../fakes/obd/scenarios';
import { previewServices } from '../previewServices';
import { PanelSection } from './controls';

export function ScannerControls() {
  const { bluetooth } = previewServices;
  const [scenarioLabel, setScenarioLabel] = useState(bluetooth.car.scenario.label);

  function selectScenario(name: ScenarioName): void {
    bluetooth.car.setScenario(name);
    setScenarioLabel(SCENARIOS[name].label);
  }

  return (
    <>
      <PanelSection title="OBD2 adapter">
        {SCENARIO_NAMES.map(name => (
          <button key={name} onClick={() => selectScenario(name)}>
            {SCENARIOS[name].label}
          </button>
        ))}
        <p>Scenario: {scenarioLabel}</p>
      </PanelSection>
      <PanelSection title="Bluetooth">
        <button onClick={() => bluetooth.setState('on')}>On</button>
        <button onClick={() => bluetooth.setState('off')}>Off</button>
        <button onClick={() => bluetooth.setState('unauthorized')}>Permission refused</button>
      </PanelSection>
    </>
  );
}
