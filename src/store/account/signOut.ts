import { api } from '../../services/api/generated/endpoints';
import { UserStorage } from '../persistence/UserStorage';
import type { Runtime } from '../runtime';
import { selectMe } from './accountSlice';

/** Removes the user's data and tokens from this phone, which leads to Sign-in. */
export async function clearLocalAccount({
  store,
  services,
  sessions,
  stopPersistence,
}: Runtime): Promise<void> {
  const userId = selectMe(store.getState()).id;
  await stopPersistence();
  await new UserStorage(services.storage, userId).deleteAll();
  await services.files.deleteUserFiles(userId);
  await services.notifier.cancelAllNotifications();
  await sessions.clearSession();
}

/** Works offline too: a session that the server was not told about expires when idle. */
export async function signOut(runtime: Runtime): Promise<void> {
  runtime.realtime.disconnect();
  await runtime.store.dispatch(api.endpoints.signOut.initiate());
  await clearLocalAccount(runtime);
}
