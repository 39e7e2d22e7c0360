export function useMessageSync(): void {}
