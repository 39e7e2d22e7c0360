import { expect, test as baseTest, type BrowserContext } from '@playwright/test';
import type { Account } from './accounts';
import { Device } from './Device';

/** The switches of dev/preview/settings.ts, such as `isLocationDenied`. */
type PreviewSettings = Record<string, boolean>;

export type OpenDevice = (account?: Account, settings?: PreviewSettings) => Promise<Device>;

/** Adds `openDevice`, which starts the app on a new phone. An uncaught error in the app fails the test. */
export const test = baseTest.extend<{ openDevice: OpenDevice }>({
  async openDevice({ browser, baseURL }, runTest) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await runTest(async (account, settings = {}) => {
      const localStorage = Object.entries(settings).map(([name, value]) => ({
        name: `preview/${name}`,
        value: String(value),
      }));
      if (account) {
        localStorage.push({ name: 'keychain', value: JSON.stringify(account.session) });
      }
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
      });
      contexts.push(context);
      const device = new Device(await context.newPage());
      device.page.on('pageerror', error => pageErrors.push(error));
      await device.restartApp();
      return device;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
