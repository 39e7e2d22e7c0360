import { api } from '../../services/api/generated/endpoints';
import { UserStorage } from '../persistence/UserStorage';
import type { Runtime } from '../runtime';
import { selectMe } from './accountSlice';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Removes the user's data and tokens from this phone, which leads to Sign-in. */
async function clearLocalAccount({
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
  const request = runtime.store.dispatch(api.endpoints.signOut.initiate());
  const timer = setTimeout(() => request.abort(), SIGN_OUT_TIMEOUT_MS);
  await request;
  clearTimeout(timer);
  await clearLocalAccount(runtime);
}

/** Rejects with an ApiError, and keeps this phone's data, unless the server confirms. */
export async function deleteAccount(runtime: Runtime): Promise<void> {
  await runtime.store.dispatch(api.endpoints.deleteAccount.initiate()).unwrap();
  await clearLocalAccount(runtime);
}
