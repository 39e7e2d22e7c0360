import type { PlatformServices } from '../../src/platform/services';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createSafeAreaProvider } from '../fakes/createSafeAreaProvider';
import { browserAppleSignIn } from './browserAppleSignIn';
import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocuments } from './browserDocuments';
import { createBrowserFileStorage } from './browserFileStorage';
import { browserMediaPicker } from './browserMediaPicker';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { browserMap } from './map/BrowserMap';
import { readSetting } from './settings';

const hasInsets = window.parent.innerWidth > window.innerWidth || readSetting('hasInsets');

export const previewServices = {
  ...createFakeDevice(localStorage),
  apiUrl: `${window.location.origin}/api`,
  appleSignIn: browserAppleSignIn,
  camera: browserCamera,
  documents: browserDocuments,
  files: await createBrowserFileStorage(),
  mediaPicker: browserMediaPicker,
  VideoPlayer: BrowserVideoPlayer,
  map: browserMap,
  DatePicker: BrowserDatePicker,
  SafeAreaProvider: hasInsets ? createSafeAreaProvider(47, 34) : createSafeAreaProvider(0, 0),
} satisfies PlatformServices;

previewServices.connectivity.setOnline(!readSetting('isOffline'));
previewServices.location.permission = readSetting('isLocationDenied') ? 'denied' : 'granted';

declare global {
  interface Window {
    /** Lets the end-to-end tests operate the stand-ins. */
    previewServices: typeof previewServices;
  }
}
window.previewServices = previewServices;
