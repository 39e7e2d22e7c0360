import type { LocalMedia, MediaPicker } from '../../src/platform/media';
import { chooseFiles } from './chooseFiles';

export async function describeImage(blob: Blob): Promise<LocalMedia> {
  const { width, height } = await createImageBitmap(blob);
  return {
    uri: URL.createObjectURL(blob),
    type: 'image',
    width,
    height,
    sizeBytes: blob.size,
    durationSeconds: null,
  };
}

async function describeVideo(blob: Blob): Promise<LocalMedia> {
  const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(blob) });
  await new Promise((resolve, reject) =>
    Object.assign(video, { onloadedmetadata: resolve, onerror: reject }),
  );
  return {
    uri: video.src,
    type: 'video',
    width: video.videoWidth,
    height: video.videoHeight,
    sizeBytes: blob.size,
    durationSeconds: video.duration,
  };
}

export const browserMediaPicker: MediaPicker = {
  async pickMedia({ type, maxCount }) {
    const files = await chooseFiles(type === 'photo' ? 'image/*' : 'video/*', maxCount > 1);
    return Promise.all(files.map(type === 'photo' ? describeImage : describeVideo));
  },
};
