import { Platform } from 'react-native';
import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { BluetoothDevice, BluetoothService, BluetoothState } from '../bluetooth';
import type { PermissionStatus } from '../device';
import { isSerialService, openSerialConnection } from './bluetoothSerial';
import { convertCheckResult, convertRequestResult } from './permissions';

const ANDROID_12_API_LEVEL = 31;

/** Unknown and Resetting are omitted, because another state always follows them. */
const STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

function combineStatuses(statuses: PermissionStatus[]): PermissionStatus {
  return statuses.find(status => status !== 'granted') ?? 'granted';
}

function convertDevice({ id, localName, name, rssi, serviceUUIDs }: Device): BluetoothDevice {
  return {
    id,
    name: localName ?? name,
    rssi,
    advertisesSerialService: serviceUUIDs?.some(isSerialService) ?? false,
  };
}

export function createBluetooth(): BluetoothService {
  let manager: BleManager | undefined;

  /** Constructing a BleManager shows the permission prompt on iOS, so it waits for the first use. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    async getPermission() {
      const statuses = await checkMultiple(getRequiredPermissions());
      return combineStatuses(Object.values(statuses).map(convertCheckResult));
    },
    async requestPermission() {
      const statuses = await requestMultiple(getRequiredPermissions());
      return combineStatuses(Object.values(statuses).map(convertRequestResult));
    },
    watchState(listener) {
      const subscription = getManager().onStateChange(nativeState => {
        const state = STATES[nativeState];
        if (state) {
          listener(state);
        }
      }, true);
      return () => subscription.remove();
    },
    scanDevices(onDevice, onError) {
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (_error, device) =>
          device ? onDevice(convertDevice(device)) : onError(),
        )
        .catch(onError);
      return () => {
        // A rejection means that the scan has already ended.
        getManager()
          .stopDeviceScan()
          .catch(() => {});
      };
    },
    connectDevice: (deviceId, signal) => openSerialConnection(getManager(), deviceId, signal),
  };
}
