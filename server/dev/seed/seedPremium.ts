export async function seedPremium(): Promise<void> {}
