import { DeviceControls } from './DeviceControls';
import { LoginControls } from './LoginControls';
import { BillingControls } from './BillingControls';
import { ConvoyControls } from './ConvoyControls';
import { ScannerControls } from './ScannerControls';
import { NotificationControls } from './NotificationControls';

export function ControlPanel() {
  return (
    <>
      <LoginControls />
      <DeviceControls />
      <BillingControls />
      <ConvoyControls />
      <ScannerControls />
      <NotificationControls />
    </>
  );
}
