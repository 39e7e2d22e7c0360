import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const services = createNativeServices({
  apiUrl: process.env.HOODPIN_API_URL,
  sentryDsn: process.env.HOODPIN_SENTRY_DSN,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
