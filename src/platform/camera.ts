import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './device';

export interface ViewfinderHandle {
  /** Resolves to the uri of a temporary JPEG file. */
  capturePhoto(options: { isFlashOn: boolean }): Promise<string>;
}

/** The viewfinder fills its parent with the back camera's image. It requires the permission. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** False releases the camera. */
  isActive: boolean;
  onStart(): void;
  onError(error: Error): void;
}

export interface CameraService {
  getPermission(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
