import { api, type CarSummaryPage, type PersonPage } from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

export interface FollowListArg {
  userId: string;
  list: 'followers' | 'following';
}

export const peopleListsApi = api.injectEndpoints({
  endpoints: build => ({
    /** An empty `search` lists suggested builders. */
    userSearchPages: build.infiniteQuery<PersonPage, { search: string }, PageCursor>({
      ...definePagedQuery((params: { search: string }) => ({ url: '/users', params })),
      providesTags: ['People'],
      // Each typed prefix is a cache entry.
      keepUnusedDataFor: 60,
    }),
    followPages: build.infiniteQuery<PersonPage, FollowListArg, PageCursor>({
      ...definePagedQuery(({ userId, list }: FollowListArg) => ({
        url: `/users/${userId}/${list}`,
      })),
      providesTags: ['People'],
    }),
    followRequestPages: build.infiniteQuery<PersonPage, void, PageCursor>({
      ...definePagedQuery(() => ({ url: '/me/follow-requests' })),
      providesTags: ['People'],
    }),
    blockedUserPages: build.infiniteQuery<PersonPage, void, PageCursor>({
      ...definePagedQuery(() => ({ url: '/me/blocks' })),
      providesTags: ['People'],
    }),
    profileCarPages: build.infiniteQuery<CarSummaryPage, { userId: string }, PageCursor>({
      ...definePagedQuery(({ userId }: { userId: string }) => ({ url: `/users/${userId}/cars` })),
      providesTags: ['People'],
    }),
  }),
});

export const {
  useUserSearchPagesInfiniteQuery,
  useFollowPagesInfiniteQuery,
  useFollowRequestPagesInfiniteQuery,
  useBlockedUserPagesInfiniteQuery,
  useProfileCarPagesInfiniteQuery,
} = peopleListsApi;
