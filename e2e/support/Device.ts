import type { Locator, Page } from '@playwright/test';
import type { Coordinates } from '../../src/utils/geo';

type Name = string | RegExp;

/** One phone: a browser context that runs the preview. Locators match only the visible screen. */
export class Device {
  constructor(readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTab(name: Name): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  getOption(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: Name): Locator {
    const unhiddenElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(unhiddenElements);
  }

  /** Scrolls the view under `pointer`. A positive `deltaY` scrolls down. */
  async scrollContent(deltaY: number, pointer: { x: number; y: number }): Promise<void> {
    await this.page.mouse.move(pointer.x, pointer.y);
    await this.page.mouse.wheel(0, deltaY);
  }

  async openLink(path: string): Promise<void> {
    await this.page.evaluate(
      url => window.previewServices.links.receiveLink(url),
      `hoodpin://${path}`,
    );
  }

  async setPosition(coordinates: Coordinates): Promise<void> {
    await this.page.evaluate(
      position => window.previewServices.location.setPosition(position),
      coordinates,
    );
  }

  /** The setting survives restartApp. */
  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(value => {
      localStorage.setItem('preview/isOffline', String(!value));
      window.previewServices.connectivity.setOnline(value);
    }, isOnline);
  }

  async restartApp(): Promise<void> {
    await this.page.goto('/app.html');
    await this.page.getByRole('heading').first().waitFor();
  }
}
