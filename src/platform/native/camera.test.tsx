import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { ViewfinderHandle } from '../camera';
import { createCamera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  VisionCamera: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const library = jest.requireMock('react-native-vision-camera');
const camera = createCamera();
const capturePhotoToFile = jest.fn();

function renderViewfinder({ hasFlash = true } = {}): ViewfinderHandle {
  capturePhotoToFile.mockResolvedValue({ filePath: '/cache/photo.jpg' });
  library.useCameraDevice.mockReturnValue({ hasFlash });
  library.usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} isActive onStart={jest.fn()} onError={jest.fn()} />);
  return ref.current!;
}

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission %s as %s', (nativeStatus, expectedStatus) => {
  library.VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(camera.getPermission()).toBe(expectedStatus);
});

it('configures JPEG output', () => {
  renderViewfinder();

  expect(library.usePhotoOutput.mock.lastCall).toMatchObject([{ containerFormat: 'jpeg' }]);
});

it('returns a captured photo as a file uri', async () => {
  const uri = await renderViewfinder().capturePhoto({ isFlashOn: false });

  expect(uri).toBe('file:///cache/photo.jpg');
});

it.each([
  [true, 'on'],
  [false, 'off'],
])('with hasFlash %s, a flash photo uses flashMode %s', async (hasFlash, flashMode) => {
  await renderViewfinder({ hasFlash }).capturePhoto({ isFlashOn: true });

  expect(capturePhotoToFile).toHaveBeenLastCalledWith({ flashMode }, {});
});
