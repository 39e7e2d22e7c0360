import type { BluetoothDevice } from '../../platform/bluetooth';

const ADAPTER_NAME_PATTERN = /obd|elm ?327|v-?link|veepeak|vgate|icar|lelink/i;
const STRONG_SIGNAL_DBM = -70;

export function isLikelyAdapter({ name, advertisesSerialService }: BluetoothDevice): boolean {
  return advertisesSerialService || ADAPTER_NAME_PATTERN.test(name ?? '');
}

export function getDeviceName({ name }: BluetoothDevice): string {
  return name || 'OBD2 adapter';
}

export function describeSignal({ rssi }: BluetoothDevice): string | undefined {
  if (rssi === null) {
    return undefined;
  }
  return rssi >= STRONG_SIGNAL_DBM ? 'Strong signal' : 'Weak signal';
}

/**
 * Appends a newly found `device`, and otherwise returns `devices` itself, so that rows keep their
 * order and repeated advertisements cause no render. Unnamed devices are mostly beacons.
 */
export function addDevice(devices: BluetoothDevice[], device: BluetoothDevice): BluetoothDevice[] {
  const isListable = Boolean(device.name) || device.advertisesSerialService;
  return isListable && !devices.some(({ id }) => id === device.id) ? [...devices, device] : devices;
}
