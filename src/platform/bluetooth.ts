import type { Unsubscribe } from '../utils/listeners';
import type { PermissionStatus } from './device';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface BluetoothDevice {
  id: string;
  name: string | null;
  /** Signal strength in dBm. */
  rssi: number | null;
  /** Many adapters have a serial service and do not advertise it, so false rules nothing out. */
  advertisesSerialService: boolean;
}

/** A byte stream over a pair of GATT characteristics. */
export interface SerialConnection {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Reports each notification. A message may be split between notifications at any index. */
  subscribeToBytes(listener: (bytes: Uint8Array) => void): Unsubscribe;
  subscribeToDisconnect(listener: () => void): Unsubscribe;
  close(): void;
}

export interface BluetoothService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports the current state, then each change. Requires the permission. */
  watchState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Reports nearby devices, possibly several times each, until unsubscribed. */
  scanDevices(onDevice: (device: BluetoothDevice) => void, onError: () => void): Unsubscribe;
  /** Resolves to null if the device has no serial service. Aborting `signal` cancels the attempt. */
  connectDevice(deviceId: string, signal: AbortSignal): Promise<SerialConnection | null>;
}
