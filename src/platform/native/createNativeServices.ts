import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getCurrencies, usesMetricSystem } from 'react-native-localize';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformServices } from '../services';
import { nativeBilling } from './billing';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { haptics } from './haptics';
import { keychainSecrets } from './keychainSecrets';
import { links } from './links';
import { createLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeMap } from './NativeMap';

interface BuildConfig {
  apiUrl?: string;
  sentryDsn?: string;
}

export function createNativeServices({ apiUrl, sentryDsn }: BuildConfig): PlatformServices {
  if (!apiUrl) {
    throw new Error('HOODPIN_API_URL was not set when the bundle was built');
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    billing: nativeBilling,
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(sentryDsn),
    haptics,
    links,
    location: createLocation(),
    region: { currency: getCurrencies()[0] ?? 'USD', usesMetricSystem: usesMetricSystem() },
    secrets: keychainSecrets,
    storage: createAsyncStorage('hoodpin'),
    map: nativeMap,
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
  };
}
