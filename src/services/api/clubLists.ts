import { api, type ClubMemberPage, type ClubPage } from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

export interface ClubMemberListArg {
  clubId: string;
  list: 'members' | 'requests';
}

export const { useClubSearchPagesInfiniteQuery, useClubMemberPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      /** An empty `search` lists every club, largest first. */
      clubSearchPages: build.infiniteQuery<ClubPage, { search: string }, PageCursor>({
        ...definePagedQuery((params: { search: string }) => ({ url: '/clubs', params })),
        providesTags: ['Clubs'],
      }),
      clubMemberPages: build.infiniteQuery<ClubMemberPage, ClubMemberListArg, PageCursor>({
        ...definePagedQuery(({ clubId, list }: ClubMemberListArg) => ({
          url: `/clubs/${clubId}/${list}`,
        })),
        providesTags: ['Clubs'],
      }),
    }),
  });
