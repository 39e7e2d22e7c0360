import { api, type PastCruisePage } from '../api/generated/endpoints';
import { definePagedQuery, type PageCursor } from '../api/pagination';

export const { usePastCruisePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    pastCruisePages: build.infiniteQuery<PastCruisePage, void, PageCursor>({
      ...definePagedQuery<void>(() => ({ url: '/me/past-cruises' })),
      providesTags: ['Cruises'],
    }),
  }),
});
