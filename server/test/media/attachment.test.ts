import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { MediaAttachment } from '../../src/modules/media/media.queries.ts';
import { attachMedia } from '../../src/modules/media/media.service.ts';
import { createUser } from '../support/clients.ts';
import { isMediaFileKept, uploadImage } from '../support/media.ts';
import { clock, db, runJob } from '../support/testServer.ts';

async function createUpload(): Promise<MediaAttachment> {
  const uploader = await createUser();
  return { url: await uploadImage(uploader), uploaderId: uploader.id, recordId: randomUUID() };
}

it("refuses another user's upload", async () => {
  const upload = await createUpload();

  await expect(
    attachMedia(db, { ...upload, uploaderId: (await createUser()).id }),
  ).rejects.toMatchObject({ code: 'media_not_attachable' });
});

it('refuses a second record for one upload', async () => {
  const upload = await createUpload();
  await attachMedia(db, upload);

  await expect(attachMedia(db, { ...upload, recordId: randomUUID() })).rejects.toMatchObject({
    code: 'media_not_attachable',
  });
});

it.each([
  [29, true],
  [31, false],
])('after %i days, keeps an unattached upload: %s', async (days, expectedResult) => {
  const { url } = await createUpload();
  clock.advanceTime({ days });

  await runJob('delete_unattached_media');

  expect(await isMediaFileKept(url)).toBe(expectedResult);
});

it('keeps an attached upload beyond 30 days', async () => {
  const upload = await createUpload();
  await attachMedia(db, upload);
  clock.advanceTime({ days: 31 });

  await runJob('delete_unattached_media');

  expect(await isMediaFileKept(upload.url)).toBe(true);
});
