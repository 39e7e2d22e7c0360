import type { PermissionStatus as NativePermissionStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../device';

/** For a check, react-native-permissions reports "denied" if the user can still be asked. */
export function convertCheckResult(status: NativePermissionStatus): PermissionStatus {
  return status === 'denied' ? 'undetermined' : convertRequestResult(status);
}

export function convertRequestResult(status: NativePermissionStatus): PermissionStatus {
  return status === 'granted' || status === 'limited' ? 'granted' : 'denied';
}
