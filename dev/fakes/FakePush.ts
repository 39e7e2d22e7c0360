import type { PushMessage } from '../../src/platform/notifications';
import { SocketPushService } from '../../src/platform/SocketPushService';

const SCRIPTED_MESSAGES: PushMessage[] = [
  { title: 'Lakefront Cars & Coffee', body: 'The meet has a new place.', path: 'map' },
  { title: 'Maya Reyes', body: 'South lot is filling up.', path: 'messages' },
  { title: 'Jo Okafor', body: 'Started following you.', path: 'notifications' },
];

/** Delivers the server's messages, and scripted ones on demand. */
export class FakePush extends SocketPushService {
  private scriptIndex = 0;

  emitScriptedMessage(): void {
    this.listeners.emit(SCRIPTED_MESSAGES[this.scriptIndex]!);
    this.scriptIndex = (this.scriptIndex + 1) % SCRIPTED_MESSAGES.length;
  }
}
