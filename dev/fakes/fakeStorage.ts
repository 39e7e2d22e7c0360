import type { KeyValueStorage, SecretStorage } from '../../src/platform/storage';

const SECRET_KEY = 'keychain';

/** `entries` is a plain object in tests, and localStorage in the preview. */
export function createFakeStorage(entries: Record<string, string>): KeyValueStorage {
  return {
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    getAllKeys: async () => Object.keys(entries),
    async setMany(newEntries) {
      Object.assign(entries, newEntries);
    },
    async removeMany(keys) {
      keys.forEach(key => delete entries[key]);
    },
  };
}

export function createFakeSecrets(entries: Record<string, string>): SecretStorage {
  return {
    readSecret: async () => entries[SECRET_KEY] ?? null,
    async writeSecret(secret) {
      entries[SECRET_KEY] = secret;
    },
    async deleteSecret() {
      delete entries[SECRET_KEY];
    },
  };
}
