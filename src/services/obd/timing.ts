/** Sets no timer if `durationMs` is 0 or less. */
export async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, durationMs));
  }
}

/** Waits for the rest of an interval. A clock that was set back cannot extend the wait. */
export function waitForIntervalEnd(startedAtMs: number, intervalMs: number): Promise<void> {
  return waitForDuration(Math.min(intervalMs, startedAtMs + intervalMs - Date.now()));
}
