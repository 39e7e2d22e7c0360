import { useEffect } from 'react';
import { useCruiseTracking } from '../hooks/cruise/useCruiseTracking';
import { useMeetSync } from '../hooks/meets/useMeetSync';
import { useMessageSync } from '../hooks/messages/useMessageSync';
import { useEntitlementSync } from '../hooks/premium/useEntitlementSync';
import { usePushMessages } from '../hooks/usePushMessages';
import { useRuntime } from '../hooks/useRuntime';
import { useWidgetSync } from '../hooks/useWidgetSync';
import { startSync } from '../store/startSync';

/** The work that runs for a signed-in member, whichever screen is open. */
export function MemberEffects() {
  const runtime = useRuntime();
  useEffect(() => startSync(runtime), [runtime]);
  usePushMessages();
  useMeetSync();
  useMessageSync();
  useCruiseTracking();
  useEntitlementSync();
  useWidgetSync();
  return null;
}
