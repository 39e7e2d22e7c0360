import { createApiError } from '../api/apiError';
import type { Media } from '../api/generated/endpoints';
import type { HttpClient } from '../api/httpClient';

const PROGRESS_TIMEOUT_MS = 15_000;
/** After the last byte, the server converts the file before it answers. */
const CONVERSION_TIMEOUT_MS = 60_000;

interface UploadOptions {
  form: FormData;
  controller: AbortController;
  onProgress(progress: number): void;
}

/** Times out on a lack of progress, not on the total time. */
export async function sendUpload(
  http: HttpClient,
  { form, controller, onProgress }: UploadOptions,
): Promise<Media> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasTimedOut = false;

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, timeoutMs);
  }

  restartTimeout(PROGRESS_TIMEOUT_MS);
  try {
    return await http.sendRequest<Media>({
      method: 'POST',
      url: '/media',
      data: form,
      // React Native adds the boundary. Android rejects the form type that axios would set.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartTimeout(progress < 1 ? PROGRESS_TIMEOUT_MS : CONVERSION_TIMEOUT_MS);
        onProgress(progress);
      },
    });
  } catch (error) {
    throw hasTimedOut
      ? createApiError({ status: 0, code: 'timeout', message: 'the upload made no progress' })
      : error;
  } finally {
    clearTimeout(timer);
  }
}
