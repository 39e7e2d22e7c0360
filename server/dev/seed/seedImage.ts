import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { insertMedia } from '../../src/modules/media/media.queries.ts';
import { attachMedia, convertMediaFile } from '../../src/modules/media/media.service.ts';
import type { SeedContext } from './seedContext.ts';

/** Stores images/<imageName>.jpg as an upload that is attached to a record, and returns its url. */
export async function seedImage(
  { db, now, mediaDirectory }: SeedContext,
  imageName: string,
  owner: { uploaderId: string; recordId: string },
): Promise<string> {
  await mkdir(mediaDirectory, { recursive: true });
  const media = await convertMediaFile(
    fileURLToPath(new URL(`images/${imageName}.jpg`, import.meta.url)),
    mediaDirectory,
  );
  await insertMedia(db, media, owner.uploaderId, now);
  await attachMedia(db, { ...owner, url: media.url });
  return media.url;
}
