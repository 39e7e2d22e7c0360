import type { Club, Post } from '../../src/services/api/generated/endpoints';
import { generateHandle, type Account } from './accounts';
import type { Device } from './Device';
import { chooseFiles } from './garage';

export async function createPost(author: Account, input: Partial<Post>): Promise<Post> {
  return (await author.api.post('/posts', input)).data;
}

export async function createClub(admin: Account, overrides: Partial<Club> = {}): Promise<Club> {
  return (await admin.api.post('/clubs', { name: `Club ${generateHandle()}`, ...overrides })).data;
}

/** Adds images of the seed to the open composer. */
export async function attachPostPhotos(device: Device, imageNames: string[]): Promise<void> {
  await device.getButton('Add photos or a video').click();
  const paths = imageNames.map(name => `server/dev/seed/images/${name}.jpg`);
  await chooseFiles(device, 'Choose photos', paths);
}
