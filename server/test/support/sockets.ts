import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { TestClient } from './clients.ts';
import { serverUrl } from './testServer.ts';

/** Opens a socket that closes when the test ends. Rejects if the server refuses the handshake. */
export function connectSocket({ accessToken }: TestClient, url = serverUrl): Promise<Socket> {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token: accessToken },
    reconnection: false,
  });
  onTestFinished(() => {
    socket.close();
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Returns an array that receives the payload of each later event. */
export function collectEvents(socket: Socket, eventName: string): unknown[] {
  const payloads: unknown[] = [];
  socket.on(eventName, payload => payloads.push(payload));
  return payloads;
}
