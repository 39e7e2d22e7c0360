import { api, type AttendeePage } from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

export interface AttendeeListArg {
  meetId: string;
  list: 'check-ins' | 'rsvps';
}

export const { useAttendeePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    attendeePages: build.infiniteQuery<AttendeePage, AttendeeListArg, PageCursor>({
      ...definePagedQuery(({ meetId, list }: AttendeeListArg) => ({
        url: `/meets/${meetId}/${list}`,
      })),
      providesTags: ['Meets'],
    }),
  }),
});
