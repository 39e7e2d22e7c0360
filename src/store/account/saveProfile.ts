import type { ProfileFormValues } from '../../services/account/profileForm';
import { api } from '../../services/api/generated/endpoints';
import type { AppThunk } from '../store';
import { releaseMedia, uploadMedia } from '../uploads/uploadMedia';
import { selectMe } from './accountSlice';

/** Claims the handle first, so that its refusal leaves the profile unchanged. */
export function saveProfile({
  avatarSource,
  handle,
  ...fields
}: ProfileFormValues): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const me = selectMe(getState());
    if (handle !== me.handle) {
      await dispatch(api.endpoints.claimHandle.initiate({ body: { handle } })).unwrap();
    }

    const pickedUri = avatarSource === me.avatarUrl ? null : avatarSource;
    const avatarUrl = pickedUri ? (await dispatch(uploadMedia(pickedUri))).url : avatarSource;
    await dispatch(api.endpoints.updateMe.initiate({ body: { ...fields, avatarUrl } })).unwrap();
    if (pickedUri) {
      dispatch(releaseMedia(pickedUri));
    }
  };
}
