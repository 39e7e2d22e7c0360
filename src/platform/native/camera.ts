import type { CameraService } from '../camera';

export function createCamera(): CameraService {
  return {};
}
