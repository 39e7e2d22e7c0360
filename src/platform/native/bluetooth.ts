import type { BluetoothService } from '../bluetooth';

export function createBluetooth(): BluetoothService {
  return {};
}
