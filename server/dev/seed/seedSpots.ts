export async function seedSpots(): Promise<void> {}
