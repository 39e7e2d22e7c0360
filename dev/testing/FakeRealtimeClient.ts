import { EventEmitter } from 'node:events';
import type { RealtimeClient, ServerEvents } from '../../src/services/realtime/realtimeClient';
import { Listeners, type Unsubscribe } from '../../src/utils/listeners';

export class FakeRealtimeClient implements RealtimeClient {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly connectionListeners = new Listeners<boolean>();
  readonly subscribeToConnection = this.connectionListeners.subscribe;
  readonly sendEvent = jest.fn();
  readonly sendRequest = jest.fn().mockResolvedValue({});

  connect(): void {
    this.connectionListeners.emit(true);
  }

  disconnect(): void {
    this.connectionListeners.emit(false);
  }

  subscribeToEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe {
    this.emitter.on(name, listener);
    return () => {
      this.emitter.off(name, listener);
    };
  }

  receiveEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    this.emitter.emit(name, payload);
  }
}
