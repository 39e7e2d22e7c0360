import { Alert, DevSettings } from 'react-native';
import type { BluetoothService } from '../../src/platform/bluetooth';
import { FakeBluetooth } from '../fakes/FakeBluetooth';
import { SCENARIO_NAMES } from '../fakes/obd/scenarios';

/** Starts with the simulated adapter. Dev menu items select real Bluetooth or another scenario. */
export function createDevBluetooth(nativeBluetooth: BluetoothService): BluetoothService {
  const simulation = new FakeBluetooth();
  let selected: BluetoothService = simulation;
  let scenarioIndex = 0;

  DevSettings.addMenuItem('OBD2: switch real Bluetooth / simulation', () => {
    selected = selected === simulation ? nativeBluetooth : simulation;
    Alert.alert(
      selected === simulation ? 'Simulated adapter' : 'Real Bluetooth',
      'Reopen Scan car to apply.',
    );
  });

  DevSettings.addMenuItem('OBD2: next scenario', () => {
    scenarioIndex = (scenarioIndex + 1) % SCENARIO_NAMES.length;
    simulation.car.setScenario(SCENARIO_NAMES[scenarioIndex]!);
    Alert.alert('OBD2 scenario', simulation.car.scenario.label);
  });

  return {
    getPermission: () => selected.getPermission(),
    requestPermission: () => selected.requestPermission(),
    watchState: listener => selected.watchState(listener),
    scanDevices: (onDevice, onError) => selected.scanDevices(onDevice, onError),
    connectDevice: (deviceId, signal) => selected.connectDevice(deviceId, signal),
  };
}
