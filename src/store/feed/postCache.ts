import type { Post, PostPage } from '../../services/api/generated/endpoints';
import { postListsApi } from '../../services/api/postLists';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';

const { selectCachedArgsForQuery, updateQueryData } = postListsApi.util;

function findPost(pages: PostPage[], postId: string): Post | undefined {
  return pages.flatMap(page => page.items).find(post => post.id === postId);
}

/** Returns a post from any cached list, so that its own screen opens at once and offline. */
export function selectListedPost(state: RootState, postId: string): Post | undefined {
  const { feedPages, postPages } = postListsApi.endpoints;
  const lists = [
    feedPages.select(undefined)(state),
    ...selectCachedArgsForQuery(state, 'postPages').map(source => postPages.select(source)(state)),
  ];
  return findPost(
    lists.flatMap(list => list.data?.pages ?? []),
    postId,
  );
}

/** Applies `updatePost` to every cached copy of a post. */
export function patchCachedPost(postId: string, updatePost: (post: Post) => void): AppThunk {
  return (dispatch, getState) => {
    function updatePages({ pages }: { pages: PostPage[] }): void {
      const post = findPost(pages, postId);
      if (post) {
        updatePost(post);
      }
    }

    dispatch(updateQueryData('getPost', { postId }, updatePost));
    dispatch(updateQueryData('feedPages', undefined, updatePages));
    for (const source of selectCachedArgsForQuery(getState(), 'postPages')) {
      dispatch(updateQueryData('postPages', source, updatePages));
    }
  };
}
