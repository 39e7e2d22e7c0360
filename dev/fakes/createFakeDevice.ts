import { FakeBilling } from './FakeBilling';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeLinks } from './FakeLinks';
import { FakeLocation } from './FakeLocation';
import { createFakeSecrets, createFakeStorage } from './fakeStorage';

/** The stand-ins that Jest and the preview share. Each adds its own views. */
export function createFakeDevice(storageEntries: Record<string, string>) {
  return {
    billing: new FakeBilling(),
    connectivity: new FakeConnectivity(),
    crashReporter: { reportError: (error: unknown) => console.error(error) },
    haptics: { playPattern() {} },
    links: new FakeLinks(),
    location: new FakeLocation(),
    region: { currency: 'USD', usesMetricSystem: false },
    secrets: createFakeSecrets(storageEntries),
    storage: createFakeStorage(storageEntries),
  };
}
