import { api, type ThreadPage } from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

export const ALL_THREADS = { search: '' };

export const threadListsApi = api.injectEndpoints({
  endpoints: build => ({
    threadPages: build.infiniteQuery<ThreadPage, { search: string }, PageCursor>({
      ...definePagedQuery((params: { search: string }) => ({ url: '/threads', params })),
      providesTags: ['Inbox'],
      // Each typed prefix is a cache entry. ALL_THREADS always has a subscriber.
      keepUnusedDataFor: 60,
    }),
  }),
});

export const { useThreadPagesInfiniteQuery } = threadListsApi;
