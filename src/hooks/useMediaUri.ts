import { useServices } from '../platform/services';

/** Resolves a server media url or a local uri for an image or a video view. */
export function useMediaUri(source: string, isThumbnail = false): string {
  const { apiUrl, files } = useServices();
  if (!source.startsWith('/media/')) {
    return files.resolveUri(source);
  }
  return apiUrl + (isThumbnail ? source.replace(/\.jpg$/, '.thumb.jpg') : source);
}
