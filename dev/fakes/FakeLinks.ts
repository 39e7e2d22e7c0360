import type { LinkService } from '../../src/platform/device';
import { Listeners } from '../../src/utils/listeners';

/** Records what the app hands to other apps, and delivers incoming links. */
export class FakeLinks implements LinkService {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  readonly outgoingListeners = new Listeners<string>();
  private readonly listeners = new Listeners<string>();
  readonly subscribe = this.listeners.subscribe;

  receiveLink(url: string): void {
    this.listeners.emit(url);
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.outgoingListeners.emit(`Opened ${url}`);
  }

  openSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }

  async shareText(message: string): Promise<void> {
    this.sharedTexts.push(message);
    this.outgoingListeners.emit(`Shared "${message}"`);
  }
}
