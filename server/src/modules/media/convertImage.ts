import { writeFile } from 'node:fs/promises';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { FieldError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import type { MediaProperties } from './media.schemas.ts';
import { getThumbnailPath } from './mediaFiles.ts';

const MAX_SIDE_PIXELS = 2048;
const THUMBNAIL_SIDE_PIXELS = 640;

// Each file is read once, so the cache would only hold memory and deleted files open.
sharp.cache(false);

function encodeJpeg(image: Sharp, sidePixels: number): Promise<{ data: Buffer; info: OutputInfo }> {
  return image
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

/** Writes an upright JPEG and its thumbnail. sharp copies no metadata, so the location is dropped. */
export async function convertImage(
  inputPath: string,
  outputPath: string,
): Promise<MediaProperties> {
  const source = sharp(inputPath, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await source.metadata();
  if (width * height > LIMITS.imagePixels) {
    throw new FieldError(
      'file',
      'image_too_large',
      `${width}x${height} exceeds ${LIMITS.imagePixels} pixels`,
    );
  }

  const image = await encodeJpeg(
    source.autoOrient().flatten({ background: 'white' }),
    MAX_SIDE_PIXELS,
  );
  const thumbnail = await encodeJpeg(sharp(image.data), THUMBNAIL_SIDE_PIXELS);
  await writeFile(outputPath, image.data);
  await writeFile(getThumbnailPath(outputPath), thumbnail.data);
  return {
    type: 'image',
    width: image.info.width,
    height: image.info.height,
    durationSeconds: null,
  };
}
