import { createContext, useEffect, useState } from 'react';
import type { PlatformServices } from '../platform/services';
import { SessionManager } from '../services/session/SessionManager';
import { createRuntime, type Runtime } from '../store/runtime';
import { useRequiredContext } from '../utils/context';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

/** Loads the stored session, then creates a new runtime whenever the signed-in user changes. */
export function useSessionRuntime(services: PlatformServices): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    const sessions = new SessionManager(services.secrets);
    let current: Runtime | undefined;

    async function updateRuntime(): Promise<void> {
      if (!current || current.userId !== sessions.getSession()?.user.id) {
        await current?.stopPersistence();
        current = await createRuntime(services, sessions);
        setRuntime(current);
      }
    }

    // An unreadable keychain leads to Sign-in. The user's stored data stays.
    const sessionLoad = sessions.loadSession().catch(services.crashReporter.reportError);
    let lastUpdate = sessionLoad.then(updateRuntime).catch(setLoadError);
    const unsubscribe = sessions.subscribe(() => {
      lastUpdate = lastUpdate.then(updateRuntime).catch(setLoadError);
    });
    return () => {
      unsubscribe();
      lastUpdate.then(() => current?.stopPersistence());
    };
  }, [services]);

  if (loadError) {
    throw loadError;
  }
  return runtime;
}
