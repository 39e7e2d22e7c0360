export async function seedClubs(): Promise<void> {}
