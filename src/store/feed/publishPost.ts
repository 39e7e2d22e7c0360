import { api, type Media } from '../../services/api/generated/endpoints';
import type { PostDraft } from '../../services/feed/postDraft';
import type { AppThunk } from '../store';
import { releaseMedia, uploadMedia } from '../uploads/uploadMedia';

/** Uploads the draft's media in order, then creates the post. A retry skips the finished uploads. */
export function publishPost(draft: PostDraft): AppThunk<Promise<void>> {
  return async dispatch => {
    const media: Media[] = [];
    for (const { uri } of draft.media) {
      media.push(await dispatch(uploadMedia(uri)));
    }
    await dispatch(api.endpoints.createPost.initiate({ body: { ...draft, media } })).unwrap();
    draft.media.forEach(({ uri }) => dispatch(releaseMedia(uri)));
  };
}
