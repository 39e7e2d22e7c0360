import type {
  BluetoothDevice,
  BluetoothService,
  BluetoothState,
  SerialConnection,
} from '../../src/platform/bluetooth';
import type { PermissionStatus } from '../../src/platform/device';
import { Listeners, type Unsubscribe } from '../../src/utils/listeners';
import { SimulatedAdapter } from './obd/SimulatedAdapter';
import { SimulatedCar } from './obd/SimulatedCar';

export const SIMULATED_ADAPTER_ID = 'simulated-adapter';
const OUT_OF_RANGE_ADAPTER_ID = 'out-of-range-adapter';
const ADVERTISING_INTERVAL_MS = 400;

export class FakeBluetooth implements BluetoothService {
  permission: PermissionStatus = 'undetermined';
  devices: BluetoothDevice[] = [
    { id: SIMULATED_ADAPTER_ID, name: 'OBDII', rssi: -52, advertisesSerialService: true },
    { id: OUT_OF_RANGE_ADAPTER_ID, name: 'IOS-Vlink', rssi: -94, advertisesSerialService: false },
    { id: 'speaker', name: 'Garage speaker', rssi: -66, advertisesSerialService: false },
  ];
  readonly car = new SimulatedCar();
  /** Raw responses by command, which replace the simulation's. */
  readonly scriptedResponses: Record<string, string> = {};
  /** The latest connection. */
  adapter?: SimulatedAdapter;

  private state: BluetoothState = 'on';
  private readonly stateListeners = new Listeners<BluetoothState>();

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.permission;
  }

  watchState(listener: (state: BluetoothState) => void): Unsubscribe {
    listener(this.state);
    return this.stateListeners.subscribe(listener);
  }

  scanDevices(onDevice: (device: BluetoothDevice) => void): Unsubscribe {
    const timer = setInterval(() => this.devices.forEach(onDevice), ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  async connectDevice(deviceId: string): Promise<SerialConnection | null> {
    if (this.state !== 'on' || deviceId === OUT_OF_RANGE_ADAPTER_ID) {
      throw new Error(`deviceId ${deviceId} is unreachable`);
    }
    if (deviceId !== SIMULATED_ADAPTER_ID) {
      return null;
    }
    this.adapter = new SimulatedAdapter(this.car, this.scriptedResponses);
    return this.adapter;
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.stateListeners.emit(state);
    if (state !== 'on') {
      this.adapter?.dropConnection();
    }
  }
}
