export async function seedCruises(): Promise<void> {}
