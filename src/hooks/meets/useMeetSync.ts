export function useMeetSync(): void {}
