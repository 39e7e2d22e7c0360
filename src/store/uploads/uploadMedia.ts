import { KEPT_FILE_SCHEME, type LocalMedia } from '../../platform/media';
import type { Media } from '../../services/api/generated/endpoints';
import { sendUpload } from '../../services/media/sendUpload';
import { selectMe } from '../account/accountSlice';
import type { AppThunk } from '../store';
import { uploadChanged, uploadRemoved } from './uploadsSlice';

const controllersByUri = new Map<string, AbortController>();

/** Copies a picked file to app storage. Required before its upload goes into the outbox. */
export function keepMedia(media: LocalMedia): AppThunk<Promise<LocalMedia>> {
  return async (_dispatch, getState, { services }) => ({
    ...media,
    uri: await services.files.keepFile(media.uri, selectMe(getState()).id),
  });
}

/** Uploads a local file, or rejects with an ApiError. A retry reuses a finished upload. */
export function uploadMedia(uri: string): AppThunk<Promise<Media>> {
  return async (dispatch, getState, { http, services }) => {
    const finishedUpload = getState().uploads[uri]?.result;
    if (finishedUpload) {
      return finishedUpload;
    }

    const controller = new AbortController();
    const onProgress = (progress: number) => dispatch(uploadChanged({ uri, progress }));
    controllersByUri.set(uri, controller);
    onProgress(0);
    try {
      const form = new FormData();
      await services.files.appendToForm(form, 'file', uri);
      const result = await sendUpload(http, { form, controller, onProgress });
      dispatch(uploadChanged({ uri, progress: 1, result }));
      return result;
    } catch (error) {
      dispatch(uploadRemoved(uri));
      throw error;
    } finally {
      controllersByUri.delete(uri);
    }
  };
}

/** Makes a running uploadMedia reject with the code `cancelled`. */
export function cancelUpload(uri: string): void {
  controllersByUri.get(uri)?.abort();
}

/** Frees a local file once its record is saved or discarded. */
export function releaseMedia(uri: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    cancelUpload(uri);
    dispatch(uploadRemoved(uri));
    if (uri.startsWith(KEPT_FILE_SCHEME)) {
      services.files.deleteFile(uri).catch(services.crashReporter.reportError);
    }
  };
}
