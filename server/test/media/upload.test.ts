import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { anonymousClient, createUser } from '../support/clients.ts';
import {
  createImage,
  readFixture,
  requestUpload,
  uploadImage,
  uploadVideo,
} from '../support/media.ts';

async function uploadBytes(bytes: Buffer) {
  return requestUpload(await createUser(), bytes);
}

async function downloadFile(url: string): Promise<Buffer> {
  return (await anonymousClient.get(url).responseType('blob').expect(200)).body;
}

describe('photos', () => {
  async function uploadGeotaggedPhoto() {
    const photo = createImage(400, 300)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 52/1' } });
    const { body } = await uploadBytes(await photo.toBuffer());
    return sharp(await downloadFile(body.url)).metadata();
  }

  it('stores a 400x300 photo with orientation 6 upright', async () => {
    expect(await uploadGeotaggedPhoto()).toMatchObject({ width: 300, height: 400 });
  });

  it('removes the EXIF data', async () => {
    expect((await uploadGeotaggedPhoto()).exif).toBeUndefined();
  });

  it('resizes a large photo', async () => {
    const response = await uploadBytes(await createImage(4000, 3000).toBuffer());

    expect(response.body).toMatchObject({ type: 'image', width: 2048, height: 1536 });
  });

  it('serves a thumbnail', async () => {
    const { body } = await uploadBytes(await createImage(1600, 1200).toBuffer());

    const thumbnail = await downloadFile(body.url.replace('.jpg', '.thumb.jpg'));

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 640, height: 480 });
  });

  it('refuses an image over 250 megapixels by its header', async () => {
    const jpeg = await createImage().toBuffer();
    const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    jpeg.writeUInt16BE(16_000, frameHeaderIndex + 5);
    jpeg.writeUInt16BE(16_000, frameHeaderIndex + 7);

    expect((await uploadBytes(jpeg)).body.code).toBe('image_too_large');
  });

  it('names the format of HEIC bytes in a file called car.jpg', async () => {
    const response = await uploadBytes(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'));

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('HEIC');
  });

  it('refuses a truncated photo', async () => {
    const jpeg = await createImage(800, 600).toBuffer();

    expect((await uploadBytes(jpeg.subarray(0, jpeg.length / 2))).body.code).toBe(
      'media_unreadable',
    );
  });
});

describe('videos', () => {
  it('accepts 60 s', async () => {
    const response = await uploadBytes(await readFixture('blank-60s.mp4'));

    expect(response.body).toMatchObject({ type: 'video', durationSeconds: 60 });
  });

  it('refuses 61 s', async () => {
    const response = await uploadBytes(await readFixture('blank-61s.mp4'));

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('video_too_long');
  });

  it('removes the location', async () => {
    const original = await readFixture('geotagged-2s.mov');

    const stored = await downloadFile((await uploadBytes(original)).body.url);

    expect([original.includes('+41.8812'), stored.includes('+41.8812')]).toEqual([true, false]);
  });

  it('refuses a truncated file whose index is complete', async () => {
    const video = await readFixture('geotagged-2s.mov');

    expect((await uploadBytes(video.subarray(0, -2500))).body.code).toBe('media_unreadable');
  });
});

describe('requests', () => {
  it('answers 413 to one byte over 100 MB', async () => {
    expect((await uploadBytes(Buffer.alloc(100 * 1024 * 1024 + 1))).status).toBe(413);
  });

  it('answers 422 to an empty file', async () => {
    expect((await uploadBytes(Buffer.alloc(0))).status).toBe(422);
  });

  it('names the missing file field', async () => {
    expect((await (await createUser()).post('/media', {})).body.fieldErrors).toHaveProperty('file');
  });

  it('serves a byte range', async () => {
    const url = await uploadVideo(await createUser());

    const response = await anonymousClient.get(url).set('Range', 'bytes=0-9');

    expect(response).toMatchObject({ status: 206, headers: { 'content-length': '10' } });
  });

  it('lets phones cache a file', async () => {
    const response = await anonymousClient.get(await uploadImage(await createUser()));

    expect(response.headers['cache-control']).toBe('private, max-age=31536000, immutable');
  });
});
