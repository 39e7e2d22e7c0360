import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getCurrencies, usesMetricSystem } from 'react-native-localize';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformServices } from '../services';
import { SocketPushService } from '../SocketPushService';
import { nativeBilling } from './billing';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { keychainSecrets } from './keychainSecrets';
import { links } from './links';
import { createLocation } from './location';
import { mediaPicker } from './mediaPicker';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeMap } from './NativeMap';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { createNotifier } from './notifier';
import { createAppleSignIn } from './appleSignIn';
import { createBackground } from './background';
import { createBluetooth } from './bluetooth';
import { createCamera } from './camera';
import { createDocuments } from './documents';
import { widgets } from './widgets';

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
    appleSignIn: createAppleSignIn(),
    background: createBackground(),
    bluetooth: createBluetooth(),
    camera: createCamera(),
    documents: createDocuments(),
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(sentryDsn),
    files: fileStorage,
    haptics,
    links,
    location: createLocation(),
    mediaPicker,
    notifier: createNotifier(),
    push: new SocketPushService(),
    region: { currency: getCurrencies()[0] ?? 'USD', usesMetricSystem: usesMetricSystem() },
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
    setAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    secrets: keychainSecrets,
    storage: createAsyncStorage('hoodpin'),
    widgets,
    map: nativeMap,
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
    VideoPlayer: NativeVideoPlayer,
  };
}
