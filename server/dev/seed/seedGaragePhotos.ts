import { upsertPhoto } from '../../src/modules/garage/photos.queries.ts';
import { CAR_PHOTOS_BY_HANDLE, MAIN_CAR_MOD_PHOTOS } from './cars.ts';
import { MAIN_HANDLE } from './members.ts';
import { getSeedCarId, getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';
import { getSeedModId } from './seedGarages.ts';
import { seedImage } from './seedImage.ts';

async function seedPhotos(
  context: SeedContext,
  { handle, carId, modId }: { handle: string; carId: string; modId: string | null },
  imageNames: string[],
): Promise<void> {
  const updatedAt = context.now.toISOString();
  for (const [position, imageName] of imageNames.entries()) {
    const id = getSeedId(`photo ${modId ?? carId} ${imageName}`);
    const url = await seedImage(context, imageName, {
      uploaderId: getSeedUserId(handle),
      recordId: id,
    });
    await upsertPhoto(context.db, { id, carId, modId, url, position, updatedAt });
  }
}

export async function seedGaragePhotos(context: SeedContext): Promise<void> {
  for (const [handle, galleries] of Object.entries(CAR_PHOTOS_BY_HANDLE)) {
    for (const [carIndex, imageNames] of galleries.entries()) {
      const carId = getSeedCarId(handle, carIndex);
      await seedPhotos(context, { handle, carId, modId: null }, imageNames);
    }
  }
  for (const [modName, imageNames] of Object.entries(MAIN_CAR_MOD_PHOTOS)) {
    const carId = getSeedCarId(MAIN_HANDLE);
    const modId = getSeedModId(carId, modName);
    await seedPhotos(context, { handle: MAIN_HANDLE, carId, modId }, imageNames);
  }
}
