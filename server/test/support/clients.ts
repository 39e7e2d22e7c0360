import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { insertUser } from '../../src/modules/auth/auth.queries.ts';
import { startSession } from '../../src/modules/auth/sessions.service.ts';
import { context, db, serverUrl } from './testServer.ts';

/** Sends requests to the test server, with an access token if it has one. */
export class TestClient {
  constructor(public accessToken?: string) {}

  createRequest(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string): supertest.Test {
    const request = supertest(serverUrl)[method](path);
    return this.accessToken ? request.auth(this.accessToken, { type: 'bearer' }) : request;
  }

  get = (path: string, query: object = {}) => this.createRequest('get', path).query(query);
  delete = (path: string, query: object = {}) => this.createRequest('delete', path).query(query);
  post = (path: string, body?: object) => this.createRequest('post', path).send(body);
  put = (path: string, body?: object) => this.createRequest('put', path).send(body);
  patch = (path: string, body?: object) => this.createRequest('patch', path).send(body);
}

export class TestUser extends TestClient {
  constructor(
    readonly id: string,
    readonly handle: string,
  ) {
    super();
  }

  /** Starts a new session. Needed after the clock passes the access token's 15 minutes. */
  async renewSession(): Promise<void> {
    this.accessToken = (await startSession(context, this.id)).accessToken;
  }
}

export const anonymousClient = new TestClient();

export function generateEmail(): string {
  return `${randomBytes(6).toString('hex')}@example.com`;
}

/** Creates a signed-in user directly in the database, which skips the cost of password hashing. */
export async function createUser({ isPrivate = false, isPremium = false } = {}): Promise<TestUser> {
  const handle = `user_${randomBytes(6).toString('hex')}`;
  const id = await insertUser(db, {
    email: generateEmail(),
    passwordHash: '',
    createdAt: context.clock.now(),
  });
  await db.query(
    `UPDATE users
     SET handle = $2, display_name = $2, is_private = $3, premium_until = $4, password_hash = NULL
     WHERE id = $1`,
    [id, handle, isPrivate, isPremium ? '2028-01-01T00:00:00Z' : null],
  );
  const user = new TestUser(id!, handle);
  await user.renewSession();
  return user;
}
