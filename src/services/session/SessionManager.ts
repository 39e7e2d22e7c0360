import type { SecretStorage } from '../../platform/storage';
import { Listeners } from '../../utils/listeners';
import type { components } from '../api/generated/components';

type Session = components['schemas']['Session'];

/** Holds the tokens in memory and in the keychain. They never enter device storage. */
export class SessionManager {
  private session: Session | null = null;
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;

  constructor(private readonly secrets: SecretStorage) {}

  getSession(): Session | null {
    return this.session;
  }

  async loadSession(): Promise<void> {
    const secret = await this.secrets.readSecret();
    this.session = secret ? JSON.parse(secret) : null;
  }

  async saveSession(session: Session): Promise<void> {
    this.session = session;
    await this.secrets.writeSecret(JSON.stringify(session));
    this.listeners.emit();
  }

  async clearSession(): Promise<void> {
    this.session = null;
    this.listeners.emit();
    await this.secrets.deleteSecret();
  }
}
