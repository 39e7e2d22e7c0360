import type { SerialConnection } from '../../platform/bluetooth';
import { Listeners, type Unsubscribe } from '../../utils/listeners';
import { ObdError } from './ObdError';
import { ResponseBuffer } from './ResponseBuffer';
import { waitForIntervalEnd } from './timing';

const DEFAULT_TIMEOUT_MS = 6000;

/** Sends one command at a time, because any byte before the prompt interrupts an ELM327. */
export class CommandChannel {
  readonly closeListeners = new Listeners();
  /** The minimum time between the starts of two commands. */
  minIntervalMs = 0;

  private readonly buffer = new ResponseBuffer();
  private readonly subscriptions: Unsubscribe[];
  private queue: Promise<unknown> = Promise.resolve();
  private pendingCommand?: { resolve(response: string): void; reject(error: ObdError): void };
  private lastSentAtMs = 0;
  private closeError?: ObdError;

  constructor(private readonly connection: SerialConnection) {
    this.subscriptions = [
      connection.subscribeToBytes(bytes => this.receiveBytes(bytes)),
      connection.subscribeToDisconnect(() => this.close('the adapter disconnected')),
    ];
  }

  /** Resolves to the raw response. Rejects with DISCONNECTED once the channel has closed. */
  sendCommand(command: string, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<string> {
    const response = this.queue.then(() => this.runCommand(command, timeoutMs));
    this.queue = response.catch(() => {});
    return response;
  }

  close(reason = 'the app closed the channel'): void {
    if (this.closeError) {
      return;
    }
    this.closeError = new ObdError('DISCONNECTED', reason);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.connection.close();
    this.pendingCommand?.reject(this.closeError);
    this.closeListeners.emit();
  }

  private async runCommand(command: string, timeoutMs: number): Promise<string> {
    await waitForIntervalEnd(this.lastSentAtMs, this.minIntervalMs);
    if (this.closeError) {
      throw this.closeError;
    }
    this.lastSentAtMs = Date.now();

    // A timeout closes the channel, or a late response would be taken for the next command's.
    const timer = setTimeout(
      () => this.close(`command ${command} got no prompt within timeoutMs ${timeoutMs}`),
      timeoutMs,
    );
    try {
      return await new Promise<string>((resolve, reject) => {
        this.pendingCommand = { resolve, reject };
        this.connection
          .writeBytes(encodeAscii(`${command}\r`))
          .catch(error => this.close(`writing command ${command} failed: ${error}`));
      });
    } finally {
      clearTimeout(timer);
      this.pendingCommand = undefined;
    }
  }

  private receiveBytes(bytes: Uint8Array): void {
    this.buffer.appendBytes(bytes).forEach(response => this.pendingCommand?.resolve(response));
  }
}

export function encodeAscii(text: string): Uint8Array {
  return new Uint8Array([...text].map(character => character.charCodeAt(0)));
}
