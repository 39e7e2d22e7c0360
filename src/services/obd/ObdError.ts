export type ObdErrorCode =
  // Printed by the adapter
  | 'UNKNOWN_COMMAND'
  | 'NO_DATA'
  | 'UNABLE_TO_CONNECT'
  | 'BUS_INIT_ERROR'
  | 'CAN_ERROR'
  | 'BUS_ERROR'
  | 'STOPPED'
  | 'LV_RESET'
  // Found while decoding
  | 'MALFORMED_RESPONSE'
  | 'UNEXPECTED_RESPONSE'
  | 'NEGATIVE_RESPONSE'
  // Raised by the channel and the session
  | 'DISCONNECTED'
  | 'NOT_ELM327'
  | 'ENGINE_RUNNING'
  | 'RPM_UNAVAILABLE';

export class ObdError extends Error {
  constructor(
    readonly code: ObdErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** An ECU answered `7F <service> <responseCode>`. */
export class NegativeResponseError extends ObdError {
  constructor(
    readonly service: number,
    readonly responseCode: number,
  ) {
    super(
      'NEGATIVE_RESPONSE',
      `service ${service} got responseCode 0x${responseCode.toString(16)}`,
    );
  }
}

export function getObdErrorCode(error: unknown): ObdErrorCode | undefined {
  return error instanceof ObdError ? error.code : undefined;
}

/** Returns null if `parse` throws an ObdError. */
export function tryParse<Value>(parse: () => Value): Value | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof ObdError) {
      return null;
    }
    throw error;
  }
}
