import { Listeners, type Unsubscribe } from '../utils/listeners';
import type { PushMessage, PushService, PushSource } from './notifications';

/** Receives over the app's own socket, so nothing arrives while the app is closed. */
export class SocketPushService implements PushService {
  protected readonly listeners = new Listeners<PushMessage>();
  readonly onMessage = this.listeners.subscribe;

  register(socketSource: PushSource): Unsubscribe {
    return socketSource(message => this.listeners.emit(message));
  }
}
