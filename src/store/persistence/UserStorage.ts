import type { KeyValueStorage } from '../../platform/storage';

/** At most 1.5 MB of UTF-8. Android cannot read an entry of 2 MB. */
const CHUNK_LENGTH = 500_000;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair = /[\uD800-\uDBFF]/.test(text.charAt(start + CHUNK_LENGTH - 1));
    const end = start + CHUNK_LENGTH - (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * One user's JSON values. `user/<id>/<name>` holds a value's chunk count, and
 * `user/<id>/<name>/<index>` its chunks.
 */
export class UserStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `user/${userId}/`;
  }

  async readValue<Value>(name: string): Promise<Value | undefined> {
    const key = this.prefix + name;
    const chunkCount = Number((await this.storage.getMany([key]))[key]);
    if (!chunkCount) {
      return undefined;
    }
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) => `${key}/${index}`);
    const chunks = await this.storage.getMany(chunkKeys);
    return JSON.parse(chunkKeys.map(chunkKey => chunks[chunkKey]).join(''));
  }

  /** Writes all of `values` or none. */
  async writeValues(values: Record<string, unknown>): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [name, value] of Object.entries(values)) {
      const chunks = splitIntoChunks(JSON.stringify(value));
      entries[this.prefix + name] = String(chunks.length);
      chunks.forEach((chunk, index) => {
        entries[`${this.prefix}${name}/${index}`] = chunk;
      });
    }
    await this.storage.setMany(entries);
  }

  async deleteAll(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(keys.filter(key => key.startsWith(this.prefix)));
  }
}
