import { api, type SpotPage } from '../api/generated/endpoints';
import { definePagedQuery, type PageCursor } from '../api/pagination';

interface SpotList {
  ownerId: string;
  catalogModelId: string;
}

export const { useSpotPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    spotPages: build.infiniteQuery<SpotPage, SpotList, PageCursor>({
      ...definePagedQuery(({ ownerId, catalogModelId }: SpotList) => ({
        url: `/users/${ownerId}/spots`,
        params: { catalogModelId },
      })),
      providesTags: ['Spots'],
    }),
  }),
});
