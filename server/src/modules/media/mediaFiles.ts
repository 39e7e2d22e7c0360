import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import express, { type RequestHandler } from 'express';

export function generateMediaUrl(extension: 'jpg' | 'mp4'): string {
  return `/media/${randomBytes(16).toString('hex')}.${extension}`;
}

export function getMediaPath(mediaDirectory: string, url: string): string {
  return join(mediaDirectory, basename(url));
}

export function getThumbnailPath(imagePath: string): string {
  return imagePath.replace(/\.jpg$/, '.thumb.jpg');
}

/** Holds uploads until they are converted. express.static serves nothing from a dot directory. */
export function getUploadDirectory(mediaDirectory: string): string {
  return join(mediaDirectory, '.uploads');
}

export async function deleteMediaFiles(mediaDirectory: string, url: string): Promise<void> {
  const path = getMediaPath(mediaDirectory, url);
  await rm(path, { force: true });
  await rm(getThumbnailPath(path), { force: true });
}

/** Removes the unconverted uploads that a killed process left behind. */
export async function deleteUploadsBefore(mediaDirectory: string, cutoff: Date): Promise<void> {
  const uploadDirectory = getUploadDirectory(mediaDirectory);
  await mkdir(uploadDirectory, { recursive: true });
  for (const fileName of await readdir(uploadDirectory)) {
    const path = join(uploadDirectory, fileName);
    // A running upload can finish between readdir and stat.
    const stats = await stat(path).catch(() => undefined);
    if (stats && stats.mtime < cutoff) {
      await rm(path, { force: true });
    }
  }
}

export function createMediaFileServer(mediaDirectory: string): RequestHandler {
  return express.static(mediaDirectory, {
    index: false,
    redirect: false,
    dotfiles: 'ignore',
    // Private, so that no shared cache keeps a deleted file.
    setHeaders: response =>
      response.setHeader('Cache-Control', 'private, max-age=31536000, immutable'),
  });
}
