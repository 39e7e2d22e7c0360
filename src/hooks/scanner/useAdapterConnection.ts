import { useEffect, useRef, useState } from 'react';
import type { BluetoothDevice } from '../../platform/bluetooth';
import { useServices } from '../../platform/services';
import { classifyConnectionError, type ConnectionFailure } from '../../services/obd/failures';
import { openObdSession, type ObdSession } from '../../services/obd/ObdSession';

export interface ConnectedAdapter {
  status: 'connected';
  device: BluetoothDevice;
  session: ObdSession;
  /** Disconnects, and shows the failure that `error` stands for. */
  reportError(error: unknown): void;
}

export type ConnectionState =
  | { status: 'idle' }
  | { status: 'connecting'; device: BluetoothDevice }
  | ConnectedAdapter
  | { status: 'failed'; device: BluetoothDevice; failure: ConnectionFailure };

export interface AdapterConnection {
  state: ConnectionState;
  connectAdapter(device: BluetoothDevice): Promise<void>;
  /** Also cancels an attempt to connect. */
  disconnectAdapter(): void;
}

/** Owns the connection to one adapter, and closes it on unmount. */
export function useAdapterConnection(): AdapterConnection {
  const { bluetooth, haptics } = useServices();
  const [state, setState] = useState<ConnectionState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function connectAdapter(device: BluetoothDevice): Promise<void> {
    const controller = new AbortController();
    controllerRef.current?.abort();
    controllerRef.current = controller;

    function showFailure(failure: ConnectionFailure): void {
      if (!controller.signal.aborted) {
        controller.abort();
        haptics.playPattern('warning');
        setState({ status: 'failed', device, failure });
      }
    }

    function reportError(error: unknown): void {
      showFailure(classifyConnectionError(error));
    }

    setState({ status: 'connecting', device });
    try {
      const session = await openObdSession(bluetooth, device.id, controller.signal);
      session.subscribeToClose(() => showFailure('disconnected'));
      setState({ status: 'connected', device, session, reportError });
    } catch (error) {
      reportError(error);
    }
  }

  function disconnectAdapter(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, connectAdapter, disconnectAdapter };
}
