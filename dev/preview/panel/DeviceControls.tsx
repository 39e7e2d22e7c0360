import { useEffect, useState } from 'react';
import { DEFAULT_COORDINATES } from '../../fakes/FakeLocation';
import { previewServices } from '../previewServices';
import { PanelSection, SettingSwitch } from './controls';

const LOCATIONS = {
  'River North': DEFAULT_COORDINATES,
  'At the live meet': { lat: 41.8815, lng: -87.6198 },
  'Logan Square': { lat: 41.9285, lng: -87.7068 },
};

export function DeviceControls() {
  const { location, connectivity, links } = previewServices;
  const [lastOutgoingAction, setLastOutgoingAction] = useState('');

  useEffect(() => links.outgoingListeners.subscribe(setLastOutgoingAction), [links]);

  return (
    <PanelSection title="Phone">
      {Object.entries(LOCATIONS).map(([name, coordinates]) => (
        <button key={name} onClick={() => location.setPosition(coordinates)}>
          {name}
        </button>
      ))}
      <SettingSwitch
        name="isCameraDenied"
        label="Camera permission refused"
        onChange={() => window.location.reload()}
      />
      <SettingSwitch
        name="isLocationDenied"
        label="Location permission refused"
        onChange={() => window.location.reload()}
      />
      <SettingSwitch
        name="isOffline"
        label="Offline"
        onChange={isOffline => connectivity.setOnline(!isOffline)}
      />
      <p>{lastOutgoingAction}</p>
    </PanelSection>
  );
}
