import { getObdErrorCode } from './ObdError';

export type ConnectionFailure = 'unreachable' | 'notAdapter' | 'ignitionOff' | 'disconnected';

export function classifyConnectionError(error: unknown): ConnectionFailure {
  switch (getObdErrorCode(error)) {
    case undefined:
      return 'unreachable';
    case 'NOT_ELM327':
      return 'notAdapter';
    case 'DISCONNECTED':
      return 'disconnected';
    default:
      // Every other code means that the adapter answers and the car does not.
      return 'ignitionOff';
  }
}

/** Describes an error of reading or clearing codes in the user's words. */
export function getCodesErrorMessage(error: unknown): string {
  switch (getObdErrorCode(error)) {
    case 'ENGINE_RUNNING':
      return 'Turn the engine off to clear codes. Leave the ignition on.';
    case 'RPM_UNAVAILABLE':
      return "Can't confirm that the engine is off. Turn the ignition on without starting it.";
    case 'NEGATIVE_RESPONSE':
      return 'The car refused. Keep the engine off and the ignition on, then try again.';
    default:
      return "The car didn't answer. Check that the ignition is on, then try again.";
  }
}
