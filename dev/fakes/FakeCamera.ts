import { useEffect, useImperativeHandle, type ComponentType } from 'react';
import type { CameraService, ViewfinderHandle, ViewfinderProps } from '../../src/platform/camera';
import type { PermissionStatus } from '../../src/platform/device';

/** Starts at once, and answers each capture with `capturePhoto`. */
export function useFakeViewfinder(
  { ref, onStart }: ViewfinderProps,
  capturePhoto: ViewfinderHandle['capturePhoto'],
): void {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  useEffect(onStart, [onStart]);
}

function BlankViewfinder(props: ViewfinderProps): null {
  useFakeViewfinder(props, async () => 'file:///spot.jpg');
  return null;
}

export class FakeCamera implements CameraService {
  permission: PermissionStatus = 'undetermined';
  Viewfinder: ComponentType<ViewfinderProps> = BlankViewfinder;

  getPermission(): PermissionStatus {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.permission === 'denied' ? 'denied' : 'granted';
    return this.permission;
  }
}
