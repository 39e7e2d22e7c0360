import { Manager } from 'socket.io-client';
import { Listeners, type Unsubscribe } from '../../utils/listeners';
import { createApiError, type ApiError } from '../api/apiError';
import type { components } from '../api/generated/components';
import type { HttpClient } from '../api/httpClient';

export type ServerEvents = components['schemas']['ServerEventPayloads'];
export type ClientEvents = components['schemas']['ClientEventPayloads'];
export type ClientEventResults = components['schemas']['ClientEventResults'];

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const HANDSHAKE_RETRY_MS = 2000;

export interface RealtimeClient {
  connect(): void;
  disconnect(): void;
  subscribeToConnection(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToEvent<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
  /** Sends without an acknowledgement. The event is dropped while the socket is disconnected. */
  sendEvent<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): void;
  /** Resolves to the acknowledgement, or rejects with an ApiError. */
  sendRequest<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<ClientEventResults[Name]>;
}

export function createRealtimeClient(apiUrl: string, http: HttpClient): RealtimeClient {
  const manager = new Manager(apiUrl, { transports: ['websocket'], autoConnect: false });
  const socket = manager.socket('/', {
    auth: provideAuth => provideAuth({ token: http.getAccessToken() }),
  });
  const connectionListeners = new Listeners<boolean>();
  let isEnabled = false;

  // socket.io reconnects with backoff by itself, except after the server refuses or closes the socket.
  function reconnectIfInactive(): void {
    if (isEnabled && !socket.active) {
      socket.connect();
    }
  }

  function scheduleReconnect(): void {
    setTimeout(reconnectIfInactive, HANDSHAKE_RETRY_MS);
  }

  socket.on('connect', () => connectionListeners.emit(true));
  socket.on('disconnect', () => {
    connectionListeners.emit(false);
    reconnectIfInactive();
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      http.refreshTokens().then(reconnectIfInactive, scheduleReconnect);
    } else if (!socket.active) {
      scheduleReconnect();
    }
  });

  return {
    connect() {
      isEnabled = true;
      reconnectIfInactive();
    },
    disconnect() {
      isEnabled = false;
      socket.disconnect();
    },
    subscribeToConnection: connectionListeners.subscribe,
    subscribeToEvent(name, listener) {
      socket.on<string>(name, listener);
      return () => {
        socket.off<string>(name, listener);
      };
    },
    sendEvent(name, payload) {
      if (socket.connected) {
        socket.emit<string>(name, payload);
      }
    },
    sendRequest(name, payload) {
      return new Promise((resolve, reject) => {
        const rejectAsUndelivered = () =>
          reject(
            createApiError({
              status: 0,
              code: 'network_error',
              message: `${name} was not acknowledged`,
            }),
          );
        if (!socket.connected) {
          rejectAsUndelivered();
          return;
        }
        socket
          .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
          .emitWithAck(name, payload)
          .then(result => {
            const error: ApiError | undefined = result.error;
            return error ? reject(createApiError(error)) : resolve(result);
          }, rejectAsUndelivered);
      });
    },
  };
}
