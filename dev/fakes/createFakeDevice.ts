import { FakeAppleSignIn } from './FakeAppleSignIn';
import { FakeBackground } from './FakeBackground';
import { FakeBilling } from './FakeBilling';
import { FakeBluetooth } from './FakeBluetooth';
import { FakeCamera } from './FakeCamera';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { FakeFileStorage, FakeMediaPicker } from './fakeMedia';
import { FakeNotifier } from './FakeNotifier';
import { FakePush } from './FakePush';
import { createFakeSecrets, createFakeStorage } from './fakeStorage';
import { FakeWidgets } from './FakeWidgets';

/** The stand-ins that Jest and the preview share. Each adds its own views. */
export function createFakeDevice(storageEntries: Record<string, string>) {
  return {
    appleSignIn: new FakeAppleSignIn(),
    background: new FakeBackground(),
    billing: new FakeBilling(storageEntries),
    bluetooth: new FakeBluetooth(),
    camera: new FakeCamera(),
    connectivity: new FakeConnectivity(),
    crashReporter: { reportError: (error: unknown) => console.error(error) },
    documents: { pickDocument: async () => null, saveCsv: async () => true },
    files: new FakeFileStorage(),
    haptics: { playPattern() {} },
    hideLaunchScreen() {},
    links: new FakeLinks(),
    location: new FakeLocation(),
    mediaPicker: new FakeMediaPicker(),
    notifier: new FakeNotifier(),
    push: new FakePush(),
    region: { currency: 'USD', usesMetricSystem: false },
    secrets: createFakeSecrets(storageEntries),
    setAppearance() {},
    storage: createFakeStorage(storageEntries),
    widgets: new FakeWidgets(),
  };
}
