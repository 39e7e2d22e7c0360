import { useDialogs } from '../components/ui';
import { signOut } from '../store/account/signOut';
import { selectUnsyncedCount } from '../store/outbox/outboxSlice';
import { formatCount } from '../utils/text';
import { useRuntime } from './useRuntime';

/** Returns a function that signs out, after a warning if changes have not reached the server. */
export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const { confirmAction } = useDialogs();

  return async () => {
    const unsyncedCount = selectUnsyncedCount(runtime.store.getState());
    const isConfirmed =
      unsyncedCount === 0 ||
      (await confirmAction({
        title: `Lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
        message: "Signing out clears this phone, including anything that hasn't synced yet.",
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut(runtime);
    }
  };
}
