import type { BluetoothService } from '../../src/platform/bluetooth';

export function createDevBluetooth(nativeBluetooth: BluetoothService): BluetoothService {
  return nativeBluetooth;
}
