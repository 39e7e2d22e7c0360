import {
  api,
  type CreateCommentApiArg,
  type DeleteCommentApiArg,
  type Post,
} from '../../services/api/generated/endpoints';
import type { AppThunk } from '../store';
import { patchCachedPost } from './postCache';

function patchLike(postId: string, isLiked: boolean): AppThunk {
  return patchCachedPost(postId, post => {
    if (post.isLiked !== isLiked) {
      post.isLiked = isLiked;
      post.likeCount += isLiked ? 1 : -1;
    }
  });
}

function patchCommentCount(postId: string, difference: number): AppThunk {
  return patchCachedPost(postId, post => {
    post.commentCount = Math.max(0, post.commentCount + difference);
  });
}

/** Likes or unlikes optimistically. Rejects with an ApiError after the rollback. */
export function toggleLike({ id: postId, isLiked: wasLiked }: Post): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(patchLike(postId, !wasLiked));
    const endpoint = wasLiked ? api.endpoints.unlikePost : api.endpoints.likePost;
    const { error } = await dispatch(endpoint.initiate({ postId }));
    if (error) {
      dispatch(patchLike(postId, wasLiked));
      throw error;
    }
  };
}

export function addComment(arg: CreateCommentApiArg): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.createComment.initiate(arg)).unwrap();
    dispatch(patchCommentCount(arg.postId, 1));
  };
}

export function removeComment(arg: DeleteCommentApiArg): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.deleteComment.initiate(arg)).unwrap();
    dispatch(patchCommentCount(arg.postId, -1));
  };
}
