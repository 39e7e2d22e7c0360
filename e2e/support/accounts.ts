import { randomBytes } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import type { Session } from '../../src/services/api/generated/endpoints';
import { SERVER_URL } from './environment';

export const TEST_PASSWORD = 'correct horse';

export interface Account {
  id: string;
  email: string;
  handle: string;
  session: Session;
  /** Calls the server as this user, to arrange and to verify. */
  api: AxiosInstance;
}

function createApiClient(session?: Session): AxiosInstance {
  return axios.create({
    baseURL: SERVER_URL,
    proxy: false,
    headers: session && { Authorization: `Bearer ${session.accessToken}` },
  });
}

function buildAccount(session: Session): Account {
  const { id, email, handle } = session.user;
  return { id, email: email!, handle: handle!, session, api: createApiClient(session) };
}

export function generateHandle(): string {
  return `driver_${randomBytes(4).toString('hex')}`;
}

export async function createAccount({ isPrivate = false } = {}): Promise<Account> {
  const handle = generateHandle();
  const { data: session } = await createApiClient().post('/auth/register', {
    email: `${handle}@example.com`,
    password: TEST_PASSWORD,
  });
  const { data: user } = await createApiClient(session).put('/me/handle', { handle, isPrivate });
  return buildAccount({ ...session, user });
}

export async function signInAccount(credentials: {
  email: string;
  password: string;
}): Promise<Account> {
  return buildAccount((await createApiClient().post('/auth/login', credentials)).data);
}
