import {
  api,
  type AttendeePage,
  type ListMyMeetsApiArg,
  type MeetPage,
} from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

export interface AttendeeListArg {
  meetId: string;
  list: 'check-ins' | 'rsvps';
}

export type MyMeetListArg = Pick<ListMyMeetsApiArg, 'list'>;

export const { useAttendeePagesInfiniteQuery, useMyMeetPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    attendeePages: build.infiniteQuery<AttendeePage, AttendeeListArg, PageCursor>({
      ...definePagedQuery(({ meetId, list }: AttendeeListArg) => ({
        url: `/meets/${meetId}/${list}`,
      })),
      providesTags: ['Meets'],
    }),
    myMeetPages: build.infiniteQuery<MeetPage, MyMeetListArg, PageCursor>({
      ...definePagedQuery((params: MyMeetListArg) => ({ url: '/me/meets', params })),
      providesTags: ['Meets'],
    }),
  }),
});
