import { BillingControls } from './BillingControls';
import { ConvoyControls } from './ConvoyControls';
import { DeviceControls } from './DeviceControls';
import { LoginControls } from './LoginControls';
import { NotificationControls } from './NotificationControls';
import { ScannerControls } from './ScannerControls';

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
