import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { FakeBilling } from './fakes/FakeBilling';

const services = {
  ...createNativeServices({ apiUrl: process.env.HOODPIN_API_URL ?? 'http://localhost:3000' }),
  billing: new FakeBilling(),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
