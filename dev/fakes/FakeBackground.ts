import type { BackgroundService } from '../../src/platform/background';
import type { PushMessage } from '../../src/platform/notifications';
import type { Unsubscribe } from '../../src/utils/listeners';

export class FakeBackground implements BackgroundService {
  ongoingNotification: PushMessage | null = null;
  isScreenKeptAwake = false;

  startInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const timer = setInterval(callback, intervalMs);
    return () => clearInterval(timer);
  }

  async showOngoingNotification(content: PushMessage): Promise<void> {
    this.ongoingNotification = content;
  }

  async hideOngoingNotification(): Promise<void> {
    this.ongoingNotification = null;
  }

  keepScreenAwake(): Unsubscribe {
    this.isScreenKeptAwake = true;
    return () => {
      this.isScreenKeptAwake = false;
    };
  }
}
