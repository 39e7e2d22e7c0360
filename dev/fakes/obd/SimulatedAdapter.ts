import type { SerialConnection } from '../../../src/platform/bluetooth';
import { encodeAscii } from '../../../src/services/obd/CommandChannel';
import { parseHexBytes } from '../../../src/services/obd/hex';
import { Listeners, type Unsubscribe } from '../../../src/utils/listeners';
import { formatCanMessage } from './formatCanMessage';
import type { SimulatedCar } from './SimulatedCar';

const COMMAND_DURATION_MS = 80;
/** The payload of a notification at Bluetooth LE's default MTU. */
const CHUNK_BYTE_COUNT = 20;

/** One connection to an ELM327 that is plugged into `car`. */
export class SimulatedAdapter implements SerialConnection {
  readonly commandLog: { command: string; receivedAtMs: number }[] = [];
  isConnected = true;

  private readonly byteListeners = new Listeners<Uint8Array>();
  private readonly disconnectListeners = new Listeners();
  private readonly connectedAtMs = Date.now();
  private responseTimer?: ReturnType<typeof setTimeout>;
  private hasEcho = true;
  private hasHeaders = false;
  private hasProtocol = false;

  /** `scriptedResponses` replaces the raw response to a command. */
  constructor(
    private readonly car: SimulatedCar,
    private readonly scriptedResponses: Record<string, string> = {},
  ) {}

  async writeBytes(bytes: Uint8Array): Promise<void> {
    const command = String.fromCharCode(...bytes).trim();
    if (Date.now() - this.connectedAtMs >= (this.car.scenario.disconnectAfterMs ?? Infinity)) {
      this.dropConnection();
    }
    if (!this.isConnected) {
      throw new Error(`command ${command} was written to a disconnected adapter`);
    }
    this.commandLog.push({ command, receivedAtMs: Date.now() });

    const isBusy = this.responseTimer !== undefined;
    const response = isBusy ? 'STOPPED\r\r>' : this.buildResponse(command);
    clearTimeout(this.responseTimer);
    this.responseTimer = setTimeout(() => this.emitResponse(response), COMMAND_DURATION_MS);
  }

  subscribeToBytes(listener: (bytes: Uint8Array) => void): Unsubscribe {
    return this.byteListeners.subscribe(listener);
  }

  subscribeToDisconnect(listener: () => void): Unsubscribe {
    return this.disconnectListeners.subscribe(listener);
  }

  close(): void {
    this.isConnected = false;
    clearTimeout(this.responseTimer);
  }

  /** Acts as if the adapter were unplugged. */
  dropConnection(): void {
    this.close();
    this.disconnectListeners.emit();
  }

  private emitResponse(response: string): void {
    this.responseTimer = undefined;
    for (let start = 0; start < response.length; start += CHUNK_BYTE_COUNT) {
      this.byteListeners.emit(encodeAscii(response.slice(start, start + CHUNK_BYTE_COUNT)));
    }
  }

  private buildResponse(command: string): string {
    const scriptedResponse = this.scriptedResponses[command];
    if (scriptedResponse !== undefined) {
      return scriptedResponse;
    }
    const echo = this.hasEcho ? [command] : [];
    const lines = command.startsWith('AT')
      ? [this.runAtCommand(command)]
      : this.runObdRequest(command);
    return `${[...echo, ...lines].join('\r')}\r\r>`;
  }

  private runAtCommand(command: string): string {
    switch (command) {
      case 'ATZ':
        this.hasEcho = true;
        this.hasHeaders = false;
        this.hasProtocol = false;
        return '\r\rELM327 v1.5';
      case 'ATE0':
        this.hasEcho = false;
        return 'OK';
      case 'ATH1':
        this.hasHeaders = !this.car.scenario.isBasicAdapter;
        return 'OK';
      case 'ATL0':
      case 'ATSP0':
        return 'OK';
      case 'ATDPN':
        return this.hasProtocol ? 'A6' : 'A0';
      case 'ATRV':
        return `${this.car.getEngineState().batteryVolts.toFixed(1)}V`;
      default:
        return '?';
    }
  }

  private runObdRequest(command: string): string[] {
    const request = parseHexBytes(this.car.scenario.isBasicAdapter ? command.slice(0, 4) : command);
    const message = this.car.answerRequest(request);
    const lines = message && formatCanMessage(message, this.hasHeaders);
    if (this.hasProtocol) {
      return lines ?? ['NO DATA'];
    }
    this.hasProtocol = lines !== null;
    return ['SEARCHING...', ...(lines ?? ['UNABLE TO CONNECT'])];
  }
}
