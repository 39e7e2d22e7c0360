import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser, type TestUser } from '../support/clients.ts';
import {
  buildCarInput,
  buildPhotoInput,
  createCar,
  createMod,
  createPhoto,
} from '../support/garage.ts';
import { isMediaFileKept, uploadImage, uploadVideo } from '../support/media.ts';
import { db } from '../support/testServer.ts';

const LATER = '2027-01-09T14:00:01.000Z';
const LATEST = '2027-01-09T14:00:02.000Z';

let owner: TestUser;
let carId: string;

beforeEach(async () => {
  owner = await createUser();
  carId = (await createCar(owner)).id;
});

async function requestPhoto(overrides: object = {}) {
  return owner.put(
    `/garage-photos/${randomUUID()}`,
    await buildPhotoInput(owner, carId, overrides),
  );
}

async function getPhotoUrls(): Promise<string[]> {
  return (await owner.get('/me/garage')).body.cars[0].photoUrls;
}

async function insertPhotos(photoCount: number, modId: string | null): Promise<void> {
  await db.query(
    `INSERT INTO garage_photos (id, car_id, mod_id, url, position, updated_at)
     SELECT gen_random_uuid(), $1, $2, '', index, now() FROM generate_series(1, $3) index`,
    [carId, modId, photoCount],
  );
}

describe("a car's gallery", () => {
  it('lists photoUrls by position', async () => {
    const second = await createPhoto(owner, carId, { position: 1 });
    const first = await createPhoto(owner, carId, { position: 0 });

    expect(await getPhotoUrls()).toEqual([first.url, second.url]);
  });

  it('makes a photo that moves to the front the cover', async () => {
    await createPhoto(owner, carId, { position: 0 });
    const photo = await createPhoto(owner, carId, { position: 1 });

    await owner.put(`/garage-photos/${photo.id}`, { ...photo, position: -1, updatedAt: LATER });

    expect((await owner.get(`/users/${owner.id}/cars`)).body.items[0].coverPhotoUrl).toBe(
      photo.url,
    );
  });

  it('leaves out the photos of mods', async () => {
    await createPhoto(owner, carId, { modId: (await createMod(owner, carId)).id });

    expect(await getPhotoUrls()).toEqual([]);
  });

  it('survives an edit of the car that lacks the photo', async () => {
    const photo = await createPhoto(owner, carId);

    await owner.put(`/cars/${carId}`, buildCarInput({ photoUrls: [], updatedAt: LATER }));

    expect(await getPhotoUrls()).toEqual([photo.url]);
  });

  it('keeps the first file when a retry brings a second upload', async () => {
    const photo = await createPhoto(owner, carId);

    await owner.put(`/garage-photos/${photo.id}`, {
      ...photo,
      url: await uploadImage(owner),
      updatedAt: LATER,
    });

    expect(await getPhotoUrls()).toEqual([photo.url]);
  });
});

describe('refusals', () => {
  it('refuses a video', async () => {
    expect((await requestPhoto({ url: await uploadVideo(owner) })).body.code).toBe(
      'media_not_attachable',
    );
  });

  it("refuses another user's car", async () => {
    expect((await requestPhoto({ carId: (await createCar(await createUser())).id })).status).toBe(
      404,
    );
  });

  it('refuses a mod of another car', async () => {
    const mod = await createMod(owner, (await createCar(owner)).id);

    expect((await requestPhoto({ modId: mod.id })).status).toBe(404);
  });

  it("refuses a car's 51st photo", async () => {
    await insertPhotos(50, null);

    expect((await requestPhoto()).body.code).toBe('car_photo_limit_reached');
  });

  it("refuses a mod's 11th photo", async () => {
    const mod = await createMod(owner, carId);
    await insertPhotos(10, mod.id);

    expect((await requestPhoto({ modId: mod.id })).body.code).toBe('mod_photo_limit_reached');
  });
});

describe('deletion', () => {
  it.each([
    ['garage-photos', 'id'],
    ['mods', 'modId'],
    ['cars', 'carId'],
  ] as const)('deletes the file after DELETE /%s', async (collection, idField) => {
    const photo = await createPhoto(owner, carId, { modId: (await createMod(owner, carId)).id });

    await owner.delete(`/${collection}/${photo[idField]}`, { deletedAt: LATER });

    expect(await isMediaFileKept(photo.url)).toBe(false);
  });

  it('answers a later move of a deleted photo with the tombstone', async () => {
    const photo = await createPhoto(owner, carId);
    await owner.delete(`/garage-photos/${photo.id}`, { deletedAt: LATER });

    const response = await owner.put(`/garage-photos/${photo.id}`, { ...photo, updatedAt: LATEST });

    expect(response.body).toEqual({ id: photo.id, deletedAt: LATER });
  });

  it('answers a photo of a deleted mod with a tombstone', async () => {
    const mod = await createMod(owner, carId);
    await owner.delete(`/mods/${mod.id}`, { deletedAt: LATER });

    expect((await requestPhoto({ modId: mod.id })).body.deletedAt).toBe(LATER);
  });
});
