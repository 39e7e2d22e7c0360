import { KEPT_FILE_SCHEME, type FileStorage } from '../../src/platform/media';

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('kept-files');
  const objectUrls = new Map<string, string>();
  const getCacheKey = (keptUri: string) => keptUri.replace(KEPT_FILE_SCHEME, '/');
  const resolveUri = (uri: string) => objectUrls.get(uri) ?? uri;
  const readBlob = async (uri: string) => (await fetch(resolveUri(uri))).blob();

  async function deleteFile(keptUri: string): Promise<void> {
    await cache.delete(getCacheKey(keptUri));
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    objectUrls.set(
      KEPT_FILE_SCHEME + new URL(request.url).pathname.slice(1),
      URL.createObjectURL(await response!.blob()),
    );
  }

  return {
    resolveUri,
    deleteFile,
    async keepFile(uri, userId) {
      const keptUri = `${KEPT_FILE_SCHEME}${userId}/${crypto.randomUUID()}`;
      await cache.put(getCacheKey(keptUri), new Response(await readBlob(uri)));
      objectUrls.set(keptUri, resolveUri(uri));
      return keptUri;
    },
    appendToForm: async (form, fieldName, uri) => form.append(fieldName, await readBlob(uri)),
    async deleteUserFiles(userId) {
      await Promise.all(
        [...objectUrls.keys()]
          .filter(uri => uri.startsWith(KEPT_FILE_SCHEME + userId))
          .map(deleteFile),
      );
    },
  };
}
