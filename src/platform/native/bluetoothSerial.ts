import { fromByteArray, toByteArray } from 'base64-js';
import { fullUUID, type BleManager, type Characteristic, type Device } from 'react-native-ble-plx';
import type { SerialConnection } from '../bluetooth';

const CONNECT_TIMEOUT_MS = 10_000;

const SERIAL_PROFILES = [
  // Veepeak, OBDLink CX and generic adapters
  { service: 'fff0', notify: 'fff1', write: 'fff2' },
  // LeLink
  { service: 'ffe0', notify: 'ffe1', write: 'ffe1' },
  // Vgate iCar Pro
  { service: '18f0', notify: '2af0', write: '2af1' },
  // Vgate IOS-Vlink
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    notify: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    write: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
];

interface SerialCharacteristics {
  notify: Characteristic;
  write: Characteristic;
}

export function isSerialService(uuid: string): boolean {
  return SERIAL_PROFILES.some(({ service }) => fullUUID(service) === fullUUID(uuid));
}

function findByUuid<Item extends { uuid: string }>(items: Item[], uuid: string): Item | undefined {
  return items.find(item => fullUUID(item.uuid) === fullUUID(uuid));
}

async function findSerialCharacteristics(device: Device): Promise<SerialCharacteristics | null> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  for (const profile of SERIAL_PROFILES) {
    const characteristics = (await findByUuid(services, profile.service)?.characteristics()) ?? [];
    const notify = findByUuid(characteristics, profile.notify);
    const write = findByUuid(characteristics, profile.write);
    if (notify && write) {
      return { notify, write };
    }
  }
  return null;
}

function createConnection(
  device: Device,
  { notify, write }: SerialCharacteristics,
  close: () => void,
): SerialConnection {
  return {
    async writeBytes(bytes) {
      const value = fromByteArray(bytes);
      await (write.isWritableWithoutResponse
        ? write.writeWithoutResponse(value)
        : write.writeWithResponse(value));
    },
    subscribeToBytes(listener) {
      // A monitor error needs no handler: a disconnect event or a command timeout follows it.
      const subscription = notify.monitor((_error, characteristic) => {
        if (characteristic?.value) {
          listener(toByteArray(characteristic.value));
        }
      });
      return () => subscription.remove();
    },
    subscribeToDisconnect(listener) {
      const subscription = device.onDisconnected(() => listener());
      return () => subscription.remove();
    },
    close,
  };
}

export async function openSerialConnection(
  manager: BleManager,
  deviceId: string,
  signal: AbortSignal,
): Promise<SerialConnection | null> {
  function cancelConnection(): void {
    // A rejection means that the device has already disconnected.
    manager.cancelDeviceConnection(deviceId).catch(() => {});
  }

  signal.addEventListener('abort', cancelConnection);
  try {
    const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    const characteristics = await findSerialCharacteristics(device);
    if (!characteristics) {
      cancelConnection();
      return null;
    }
    return createConnection(device, characteristics, cancelConnection);
  } catch (error) {
    cancelConnection();
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelConnection);
  }
}
