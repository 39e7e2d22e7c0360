import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createApiError } from '../../services/api/apiError';
import { cancelUpload, uploadMedia } from './uploadMedia';
import { selectUploadProgress } from './uploadsSlice';

const uri = 'file:///photo.jpg';

/** Starts an upload that ends only when it is aborted. */
async function startEndlessUpload() {
  const { store, http } = createTestRuntime({
    'POST /media': ({ signal }: AxiosRequestConfig) =>
      new Promise((_resolve, reject) => {
        signal!.addEventListener!('abort', () =>
          reject(createApiError({ status: 0, code: 'cancelled', message: '' })),
        );
      }),
  });
  const errorCode = store.dispatch(uploadMedia(uri)).catch(error => error.code);
  await jest.advanceTimersByTimeAsync(0);
  const reportProgress = (progress: number) =>
    http.requests[0]!.onUploadProgress!({ progress } as AxiosProgressEvent);
  return { store, errorCode, reportProgress };
}

it('times out after 15 s without progress', async () => {
  const { errorCode } = await startEndlessUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorCode).toBe('timeout');
});

it('keeps running beyond 15 s while it progresses', async () => {
  const { store, reportProgress } = await startEndlessUpload();

  for (const progress of [0.1, 0.2, 0.3]) {
    reportProgress(progress);
    await jest.advanceTimersByTimeAsync(14_000);
  }

  expect(selectUploadProgress(store.getState(), uri)).toBe(0.3);
});

it('can be cancelled', async () => {
  const { errorCode } = await startEndlessUpload();

  cancelUpload(uri);

  expect(await errorCode).toBe('cancelled');
});

it('does not repeat a finished upload on retry', async () => {
  const { store, http } = createTestRuntime({ 'POST /media': () => ({ url: '/media/1.jpg' }) });

  await store.dispatch(uploadMedia(uri));
  await store.dispatch(uploadMedia(uri));

  expect(http.requests).toHaveLength(1);
});
