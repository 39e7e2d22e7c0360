import { DeviceControls } from './DeviceControls';
import { LoginControls } from './LoginControls';

export function ControlPanel() {
  return (
    <>
      <LoginControls />
      <DeviceControls />
    </>
  );
}
