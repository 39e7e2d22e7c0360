import { useEffect, useState } from 'react';

/** The phone's time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 10_000): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return nowMs;
}
