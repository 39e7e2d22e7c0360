import { launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { mediaPicker } from './mediaPicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

const options = { source: 'library', type: 'photo', maxCount: 3, maxVideoSeconds: 60 } as const;

it('sets the quality that converts HEIC to JPEG', async () => {
  await mediaPicker.pickMedia(options);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 0.8, selectionLimit: 3 }),
  );
});

it('returns no items when the user cancels', async () => {
  expect(await mediaPicker.pickMedia(options)).toEqual([]);
});

it('maps a video asset', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({
    assets: [{ uri: 'file:///a.mp4', width: 16, height: 9, fileSize: 500, duration: 30 }],
  });

  expect(await mediaPicker.pickMedia({ ...options, type: 'video' })).toEqual([
    {
      uri: 'file:///a.mp4',
      type: 'video',
      width: 16,
      height: 9,
      sizeBytes: 500,
      durationSeconds: 30,
    },
  ]);
});

it('reports a refused camera permission', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await mediaPicker.pickMedia({ ...options, source: 'camera' })).toBe('permission_denied');
});

it("rejects with the picker's error code", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ errorCode: 'others' });

  await expect(mediaPicker.pickMedia(options)).rejects.toThrow('others');
});
