import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { requestMultiple } from 'react-native-permissions';
import { createBluetooth } from './bluetooth';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function createCharacteristic(shortUuid: string, isWritableWithoutResponse = true) {
  return {
    uuid: expandUuid(shortUuid),
    isWritableWithoutResponse,
    monitor: jest.fn(),
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
  };
}

function mockManager(serviceUuid = 'fff0', characteristics: object[] = []) {
  const device = {
    discoverAllServicesAndCharacteristics: jest.fn(),
    services: async () => [
      { uuid: expandUuid(serviceUuid), characteristics: async () => characteristics },
    ],
  };
  const manager = {
    onStateChange: jest.fn(),
    startDeviceScan: jest.fn().mockResolvedValue(undefined),
    connectToDevice: jest.fn().mockResolvedValue(device),
    cancelDeviceConnection: jest.fn().mockResolvedValue(device),
  };
  (BleManager as jest.Mock).mockReturnValue(manager);
  return manager;
}

function connectDevice(signal = new AbortController().signal) {
  return createBluetooth().connectDevice('device-1', signal);
}

afterEach(() => {
  jest.clearAllMocks();
});

it('creates no BleManager at launch, which would prompt on iOS', () => {
  createBluetooth();

  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('requests the permissions of Android API level %d', async (apiLevel, expected) => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', 'android');
  const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await createBluetooth().requestPermission();
  replacedOs.restore();
  versionSpy.mockRestore();

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it('skips the transient states', () => {
  const manager = mockManager();
  const listener = jest.fn();
  createBluetooth().watchState(listener);

  ['Unknown', 'PoweredOff', 'Resetting', 'PoweredOn'].forEach(
    manager.onStateChange.mock.calls[0][0],
  );

  expect(listener.mock.calls).toEqual([['off'], ['on']]);
});

it('recognizes an advertised serial service', () => {
  const manager = mockManager();
  const onDevice = jest.fn();
  createBluetooth().scanDevices(onDevice, jest.fn());

  const [, , reportScanResult] = manager.startDeviceScan.mock.calls[0];
  reportScanResult(null, {
    id: 'device-1',
    localName: 'VEEPEAK',
    rssi: -60,
    serviceUUIDs: [expandUuid('fff0')],
  });

  expect(onDevice).toHaveBeenCalledWith({
    id: 'device-1',
    name: 'VEEPEAK',
    rssi: -60,
    advertisesSerialService: true,
  });
});

it('decodes notifications from base64', async () => {
  const notify = createCharacteristic('fff1');
  mockManager('fff0', [notify, createCharacteristic('fff2')]);
  const listener = jest.fn();
  (await connectDevice())!.subscribeToBytes(listener);

  notify.monitor.mock.calls[0][0](null, { value: 'T0s+' });

  expect(listener).toHaveBeenCalledWith(new Uint8Array([0x4f, 0x4b, 0x3e]));
});

it.each([
  ['writeWithoutResponse', true],
  ['writeWithResponse', false],
] as const)(
  'uses %s if isWritableWithoutResponse is %s',
  async (methodName, isWritableWithoutResponse) => {
    const characteristic = createCharacteristic('ffe1', isWritableWithoutResponse);
    mockManager('ffe0', [characteristic]);

    await (await connectDevice())!.writeBytes(new Uint8Array([0x30, 0x33, 0x0d]));

    expect(characteristic[methodName]).toHaveBeenCalledWith('MDMN');
  },
);

it('disconnects from a device without a serial service', async () => {
  const manager = mockManager('180f');

  expect(await connectDevice()).toBeNull();
  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
});

it('cancels a pending connection when it is aborted', () => {
  const manager = mockManager();
  manager.connectToDevice.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  connectDevice(controller.signal);

  controller.abort();

  expect(manager.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
});
