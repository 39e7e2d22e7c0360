import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import type supertest from 'supertest';
import { getMediaPath } from '../../src/modules/media/mediaFiles.ts';
import type { TestClient } from './clients.ts';
import { context, runJob } from './testServer.ts';

export function createImage(width = 40, height = 30): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg();
}

export function readFixture(fileName: string): Promise<Buffer> {
  return readFile(new URL(`../fixtures/${fileName}`, import.meta.url));
}

export function requestUpload(user: TestClient, bytes: Buffer): supertest.Test {
  return user.createRequest('post', '/media').attach('file', bytes, 'car.jpg');
}

export async function uploadImage(user: TestClient): Promise<string> {
  return (await requestUpload(user, await createImage().toBuffer()).expect(201)).body.url;
}

export async function uploadVideo(user: TestClient): Promise<string> {
  return (await requestUpload(user, await readFixture('geotagged-2s.mov')).expect(201)).body.url;
}

/** Runs the purge job, then reports whether the file still exists. */
export async function isMediaFileKept(url: string): Promise<boolean> {
  await runJob('purge_deleted_media');
  return existsSync(getMediaPath(context.config.MEDIA_DIRECTORY, url));
}
