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

const ATTENDEE_PREVIEW_COUNT = 10;

// Invalidating the whole Meets tag would also drop the cached meets that the app shows offline.
export const MEET_LISTS_TAG = { type: 'Meets', id: 'lists' } as const;

export function getMeetTag(meetId: string): { type: 'Meets'; id: string } {
  return { type: 'Meets', id: meetId };
}

export function getAttendeeListTag({ meetId, list }: AttendeeListArg): {
  type: 'Meets';
  id: string;
} {
  return { type: 'Meets', id: `${meetId}/${list}` };
}

export const {
  useAttendeePreviewQuery,
  useAttendeePagesInfiniteQuery,
  useMyMeetPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    attendeePreview: build.query<AttendeePage, AttendeeListArg>({
      query: ({ meetId, list }) => ({
        url: `/meets/${meetId}/${list}`,
        params: { limit: ATTENDEE_PREVIEW_COUNT },
      }),
      providesTags: (_page, _error, arg) => [getMeetTag(arg.meetId), getAttendeeListTag(arg)],
    }),
    attendeePages: build.infiniteQuery<AttendeePage, AttendeeListArg, PageCursor>({
      ...definePagedQuery(({ meetId, list }: AttendeeListArg) => ({
        url: `/meets/${meetId}/${list}`,
      })),
      providesTags: (_pages, _error, arg) => [getMeetTag(arg.meetId), getAttendeeListTag(arg)],
    }),
    myMeetPages: build.infiniteQuery<MeetPage, MyMeetListArg, PageCursor>({
      ...definePagedQuery((params: MyMeetListArg) => ({ url: '/me/meets', params })),
      providesTags: [MEET_LISTS_TAG],
    }),
  }),
});
