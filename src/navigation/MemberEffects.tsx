import { useEffect } from 'react';
import { useRuntime } from '../hooks/useRuntime';
import { startSync } from '../store/startSync';

/** The work that runs for a signed-in member, whichever screen is open. */
export function MemberEffects() {
  const runtime = useRuntime();
  useEffect(() => startSync(runtime), [runtime]);
  return null;
}
