import 'react-native-get-random-values';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { FakePush } from './fakes/FakePush';
import { createDevBilling } from './phone/createDevBilling';
import { createDevBluetooth } from './phone/createDevBluetooth';

const nativeServices = createNativeServices({
  apiUrl: process.env.HOODPIN_API_URL ?? 'http://localhost:3000',
});

const services = {
  ...nativeServices,
  billing: createDevBilling(),
  bluetooth: createDevBluetooth(nativeServices.bluetooth),
  push: new FakePush(),
};

DevSettings.addMenuItem('Send a scripted notification', () => services.push.emitScriptedMessage());

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
