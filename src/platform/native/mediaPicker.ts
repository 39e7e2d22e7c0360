import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { LocalMedia, MediaPicker } from '../media';

const MAX_PHOTO_SIDE_PIXELS = 2048;

const CONVERSION_OPTIONS: Record<'photo' | 'video', OptionsCommon> = {
  // A size and a quality make the picker encode a JPEG, where it would pass HEIC through.
  photo: {
    mediaType: 'photo',
    quality: 0.8,
    maxWidth: MAX_PHOTO_SIDE_PIXELS,
    maxHeight: MAX_PHOTO_SIDE_PIXELS,
    assetRepresentationMode: 'compatible',
  },
  video: { mediaType: 'video', formatAsMp4: true, assetRepresentationMode: 'compatible' },
};

function convertAsset(
  { uri = '', width = 0, height = 0, fileSize = 0, duration }: Asset,
  type: LocalMedia['type'],
): LocalMedia {
  return { uri, type, width, height, sizeBytes: fileSize, durationSeconds: duration ?? null };
}

export const mediaPicker: MediaPicker = {
  async pickMedia({ source, type, maxCount, maxVideoSeconds }) {
    // The picker does not ask for a camera permission that the Android manifest declares.
    const cameraPermission =
      Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    if (source === 'camera' && (await request(cameraPermission)) !== 'granted') {
      return 'permission_denied';
    }
    const options = {
      ...CONVERSION_OPTIONS[type],
      selectionLimit: maxCount,
      durationLimit: maxVideoSeconds,
    };
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await (source === 'camera' ? launchCamera(options) : launchImageLibrary(options));
    if (errorCode) {
      throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
    }
    return assets.map(asset => convertAsset(asset, type === 'photo' ? 'image' : 'video'));
  },
};
