export function useCruiseTracking(): void {}
