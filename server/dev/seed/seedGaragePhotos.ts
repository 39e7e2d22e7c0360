export async function seedGaragePhotos(): Promise<void> {}
