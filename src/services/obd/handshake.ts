import { parseProtocolNumber } from './adapterResponses';
import type { CommandChannel } from './CommandChannel';
import { detectHeaders } from './ecuResponses';
import { ObdError, tryParse } from './ObdError';
import {
  buildSensorCommand,
  parseSensorValues,
  parseSupportedPids,
  SENSOR_NAMES,
  SENSORS,
  type SensorName,
} from './pids';
import { getProtocol, isCan, isJ1850, type ResponseFormat } from './protocols';

/** Echo off, headers on, line feeds off, automatic protocol search. */
const SETUP_COMMANDS = ['ATE0', 'ATH1', 'ATL0', 'ATSP0'];
/** The first reset can fail on characters that another app left in the adapter's input buffer. */
const RESET_ATTEMPT_COUNT = 2;
const PROTOCOL_SEARCH_TIMEOUT_MS = 30_000;
const J1850_REQUEST_INTERVAL_MS = 100;
const SECOND_BITMAP_PID = 0x20;

export interface VehicleCapabilities {
  format: ResponseFormat;
  sensorNames: SensorName[];
  supportsMultiPid: boolean;
}

/** Other devices, such as receipt printers, have the same Bluetooth services as adapters. */
async function resetAdapter(channel: CommandChannel): Promise<void> {
  let banner = '';
  for (let attemptIndex = 0; attemptIndex < RESET_ATTEMPT_COUNT; attemptIndex += 1) {
    banner = await channel.sendCommand('ATZ').catch(() => '');
    if (/ELM ?32/i.test(banner.replace(/\0/g, ''))) {
      return;
    }
  }
  throw new ObdError('NOT_ELM327', `command ATZ got banner "${banner}"`);
}

/** Some CAN cars and adapters refuse a request for several PIDs, or answer only the first. */
async function probeMultiPid(
  channel: CommandChannel,
  format: ResponseFormat,
  sensorNames: SensorName[],
): Promise<boolean> {
  if (!isCan(format.protocol) || sensorNames.length < 2) {
    return false;
  }
  const command = buildSensorCommand(sensorNames);
  const response = await channel.sendCommand(command);
  const values = tryParse(() => parseSensorValues(response, command, format)) ?? {};
  return sensorNames.every(name => name in values);
}

/** Resets the adapter, finds the car's protocol and asks which sensors it reports. */
export async function runHandshake(channel: CommandChannel): Promise<VehicleCapabilities> {
  await resetAdapter(channel);
  // The responses are ignored: the parsers work with each option that a clone may refuse.
  for (const command of SETUP_COMMANDS) {
    await channel.sendCommand(command);
  }

  const bitmapResponse = await channel.sendCommand('0100', PROTOCOL_SEARCH_TIMEOUT_MS);
  const hasHeaders = detectHeaders(bitmapResponse);
  const { protocolNumber } = parseProtocolNumber(await channel.sendCommand('ATDPN'));
  const format = { protocol: getProtocol(protocolNumber), hasHeaders };
  channel.minIntervalMs = isJ1850(format.protocol) ? J1850_REQUEST_INTERVAL_MS : 0;

  const pids = parseSupportedPids(bitmapResponse, '0100', format);
  if (pids.includes(SECOND_BITMAP_PID)) {
    const response = await channel.sendCommand('0120');
    pids.push(...(tryParse(() => parseSupportedPids(response, '0120', format)) ?? []));
  }
  const sensorNames = SENSOR_NAMES.filter(name => pids.includes(SENSORS[name].pid));
  const supportsMultiPid = await probeMultiPid(channel, format, sensorNames);
  return { format, sensorNames, supportsMultiPid };
}
