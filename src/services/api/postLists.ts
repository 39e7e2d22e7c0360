import { api, type PostCommentPage, type PostPage } from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

/** The user, club or meet whose posts are listed. */
export interface PostSource {
  collection: 'users' | 'clubs' | 'meets';
  id: string;
}

export const postListsApi = api.injectEndpoints({
  endpoints: build => ({
    // A separate endpoint, so that browsing other lists does not evict it from the offline cache.
    feedPages: build.infiniteQuery<PostPage, void, PageCursor>({
      ...definePagedQuery(() => ({ url: '/feed' })),
      providesTags: ['Posts'],
    }),
    postPages: build.infiniteQuery<PostPage, PostSource, PageCursor>({
      ...definePagedQuery(({ collection, id }: PostSource) => ({
        url: `/${collection}/${id}/posts`,
      })),
      providesTags: ['Posts'],
    }),
    commentPages: build.infiniteQuery<PostCommentPage, { postId: string }, PageCursor>({
      ...definePagedQuery(({ postId }: { postId: string }) => ({
        url: `/posts/${postId}/comments`,
      })),
      providesTags: ['Comments'],
    }),
  }),
});

export const {
  useFeedPagesInfiniteQuery,
  usePostPagesInfiniteQuery,
  useCommentPagesInfiniteQuery,
} = postListsApi;
