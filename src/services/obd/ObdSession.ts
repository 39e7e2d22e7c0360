import type { BluetoothService } from '../../platform/bluetooth';
import type { Unsubscribe } from '../../utils/listeners';
import { parseBatteryVolts } from './adapterResponses';
import { CommandChannel } from './CommandChannel';
import { parseEcuPayloads } from './ecuResponses';
import { runHandshake, type VehicleCapabilities } from './handshake';
import { NegativeResponseError, ObdError, tryParse } from './ObdError';
import {
  buildSensorCommand,
  parseCodeCount,
  parseSensorValues,
  type SensorName,
  type SensorValues,
} from './pids';
import { waitForDuration } from './timing';
import { parseTroubleCodes } from './troubleCodes';

const RESPONSE_PENDING = 0x78;
/** The time that ISO 15765-4 gives an ECU to finish after "response pending". */
const RESPONSE_PENDING_DURATION_MS = 5000;

/** The requests that the app makes of one car, through an initialized adapter. */
export class ObdSession {
  private recovery?: Promise<void>;

  constructor(
    private readonly channel: CommandChannel,
    public capabilities: VehicleCapabilities,
  ) {}

  subscribeToClose(listener: () => void): Unsubscribe {
    return this.channel.closeListeners.subscribe(listener);
  }

  /** Omits the values that the car did not report. */
  async readSensors(names: SensorName[]): Promise<SensorValues> {
    const command = buildSensorCommand(names);
    const response = await this.sendCommand(command);
    return tryParse(() => parseSensorValues(response, command, this.capabilities.format)) ?? {};
  }

  async readBatteryVolts(): Promise<number | null> {
    const response = await this.sendCommand('ATRV');
    return tryParse(() => parseBatteryVolts(response));
  }

  async readTroubleCodes(): Promise<string[]> {
    const codes = parseTroubleCodes(await this.sendCommand('03'), this.capabilities.format);
    if (codes) {
      return codes;
    }
    // Some ECUs do not answer mode 03 when they have no codes, so PID 01 has to confirm that.
    const codeCount = parseCodeCount(await this.sendCommand('0101'), this.capabilities.format);
    if (codeCount > 0) {
      throw new ObdError('NO_DATA', `mode 03 got no valid response, but codeCount is ${codeCount}`);
    }
    return [];
  }

  /** Throws unless a new request reports an RPM of 0. */
  async verifyEngineStopped(): Promise<void> {
    const { rpm } = await this.readSensors(['rpm']);
    if (rpm === undefined) {
      throw new ObdError('RPM_UNAVAILABLE', 'command 010C got no valid response');
    }
    if (rpm > 0) {
      throw new ObdError('ENGINE_RUNNING', `rpm is ${rpm}, and mode 04 requires 0`);
    }
  }

  async clearTroubleCodes(): Promise<void> {
    await this.verifyEngineStopped();
    try {
      parseEcuPayloads(await this.sendCommand('04'), '04', this.capabilities.format);
    } catch (error) {
      const isPending =
        error instanceof NegativeResponseError && error.responseCode === RESPONSE_PENDING;
      if (!isPending) {
        throw error;
      }
      // Older adapters print their prompt without waiting for the ECU's final response.
      await waitForDuration(RESPONSE_PENDING_DURATION_MS);
    }
  }

  /** Cranking the engine can drop the voltage enough to restart the adapter and lose its setup. */
  private async sendCommand(command: string): Promise<string> {
    await this.recovery;
    const response = await this.channel.sendCommand(command);
    if (response.includes('LV RESET')) {
      this.recovery = this.repeatHandshake();
      await this.recovery;
    }
    return response;
  }

  private async repeatHandshake(): Promise<void> {
    try {
      this.capabilities = await runHandshake(this.channel);
    } catch (error) {
      this.channel.close(`the handshake after LV RESET failed: ${error}`);
    }
  }
}

/** Connects and initializes an adapter. Aborting `signal` disconnects it, then or at any later time. */
export async function openObdSession(
  bluetooth: BluetoothService,
  deviceId: string,
  signal: AbortSignal,
): Promise<ObdSession> {
  const connection = await bluetooth.connectDevice(deviceId, signal);
  if (!connection) {
    throw new ObdError('NOT_ELM327', `deviceId ${deviceId} has no serial service`);
  }
  const channel = new CommandChannel(connection);
  signal.addEventListener('abort', () => channel.close());
  try {
    if (signal.aborted) {
      throw new ObdError('DISCONNECTED', `the connection to deviceId ${deviceId} was aborted`);
    }
    return new ObdSession(channel, await runHandshake(channel));
  } catch (error) {
    channel.close();
    throw error;
  }
}
