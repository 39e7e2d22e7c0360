import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-vision-camera';
import type { CameraService, ViewfinderProps } from '../camera';
import type { PermissionStatus } from '../device';

const PERMISSION_STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function NativeViewfinder({ ref, isActive, onStart, onError }: ViewfinderProps) {
  const hasFlash = useCameraDevice('back')?.hasFlash;
  // The default container on iOS is HEIC, which the server does not decode.
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onStart}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createCamera(): CameraService {
  return {
    getPermission: () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    requestPermission: async () =>
      (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
    Viewfinder: NativeViewfinder,
  };
}
