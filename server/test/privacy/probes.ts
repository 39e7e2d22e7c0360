import { expect } from 'vitest';
import type { TestClient } from '../support/clients.ts';
import { connectSocket } from '../support/sockets.ts';

/** Resolves to true if `viewer` can see one record. Any response but a result or a refusal fails. */
export type Probe = (viewer: TestClient) => Promise<boolean>;

const REFUSAL_STATUSES = [401, 403, 404];

/** The record is visible if the response to `GET path` contains `expectedText`. */
export function createHttpProbe(path: string, expectedText: string, query?: object): Probe {
  return async viewer => {
    const response = await viewer.get(path, query);
    expect([200, ...REFUSAL_STATUSES]).toContain(response.status);
    return response.ok && response.text.includes(expectedText);
  };
}

/** The record is visible if the server accepts the handshake and the event. */
export function createSocketProbe(eventName: string, payload: object): Probe {
  return async viewer => {
    const { error } = await connectSocket(viewer).then(
      socket => socket.emitWithAck(eventName, payload),
      refusal => ({ error: refusal.data }),
    );
    expect([undefined, ...REFUSAL_STATUSES]).toContain(error?.status);
    return !error;
  };
}
