import AxeBuilder from '@axe-core/playwright';
import { TEST_LOGINS } from '../../dev/testLogins';
import { signInAccount, type Account } from '../support/accounts';
import type { Device } from '../support/Device';
import { expect, test as deviceTest } from '../support/fixtures';

const SMALL_PHONE_WIDTH = 320;

/** Messages of the browser and of libraries that the app does not cause. */
const IGNORED_CONSOLE_MESSAGES = [
  /Failed to load resource/,
  /WebSocket/,
  /props\.pointerEvents is deprecated/,
  /BackHandler is not supported on web/,
];

/** Gives the larger phone its safe-area insets, and fails on console errors and warnings. */
export const test = deviceTest.extend({
  async openDevice({ openDevice, viewport }, runTest) {
    const devices: Device[] = [];
    await runTest(async (account, settings) => {
      const device = await openDevice(account, {
        hasInsets: viewport!.width > SMALL_PHONE_WIDTH,
        ...settings,
      });
      devices.push(device);
      return device;
    });

    const messages = (
      await Promise.all(devices.map(device => device.page.consoleMessages()))
    ).flat();
    const problems = messages
      .filter(message => ['error', 'warning'].includes(message.type()))
      .map(message => message.text());
    expect(
      [...new Set(problems)].filter(
        text => !IGNORED_CONSOLE_MESSAGES.some(pattern => pattern.test(text)),
      ),
    ).toEqual([]);
  },
});

export function signInMainAccount(): Promise<Account> {
  return signInAccount(TEST_LOGINS.premium);
}

/** Resolves once images have loaded and no element has moved for several frames. */
async function waitForStableLayout({ page }: Device): Promise<void> {
  await page.evaluate(async () => {
    let previousLayout = '';
    for (
      let stableFrameCount = 0, frameCount = 0;
      stableFrameCount < 12 && frameCount < 180;
      frameCount += 1
    ) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[role], img')]
        .map(element => element.getBoundingClientRect().top)
        .join();
      const isStable =
        layout === previousLayout && [...document.images].every(image => image.complete);
      stableFrameCount = isStable ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  });
}

/** Saves the current screen in both themes, and scans each for serious accessibility violations. */
export async function captureScreen(device: Device, name: string): Promise<void> {
  const { page } = device;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(device);
    await page.screenshot({
      path: `screenshots/${test.info().project.name}/${name}-${colorScheme}.png`,
    });

    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .disableRules('scrollable-region-focusable')
      .analyze();
    const descriptions = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          node =>
            `${id}: ${node.failureSummary} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
        ),
      );
    expect.soft(descriptions, `axe scan of ${name} in ${colorScheme}`).toEqual([]);
  }
}
