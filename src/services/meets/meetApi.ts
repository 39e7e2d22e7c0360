import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { api, type Meet } from '../api/generated/endpoints';
import { getMeetTag, MEET_LISTS_TAG } from '../api/meetLists';

interface MutationLifecycle {
  dispatch: ThunkDispatch<{ api: ReturnType<typeof api.reducer> }, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Meet }>;
}

/** Shows `optimisticChanges` at once, then the server's response. A failure rolls them back. */
async function updateCachedMeet(
  { dispatch, queryFulfilled }: MutationLifecycle,
  meetId: string,
  optimisticChanges: Partial<Meet> = {},
): Promise<void> {
  const applyChanges = (changes: Partial<Meet>) =>
    dispatch(api.util.updateQueryData('getMeet', { meetId }, meet => Object.assign(meet, changes)));
  const patch = applyChanges(optimisticChanges);
  await queryFulfilled.then(({ data }) => applyChanges(data), patch.undo);
}

const meetMutation = {
  invalidatesTags: (_meet: unknown, _error: unknown, { meetId }: { meetId: string }) => [
    getMeetTag(meetId),
    MEET_LISTS_TAG,
  ],
  onQueryStarted: ({ meetId }: { meetId: string }, lifecycle: MutationLifecycle) =>
    updateCachedMeet(lifecycle, meetId),
};

export const {
  useListMeetsQuery,
  useGetMeetQuery,
  useCreateMeetMutation,
  useUpdateMeetMutation,
  useCancelMeetMutation,
  useSaveRsvpMutation,
  useDeleteRsvpMutation,
  useCheckInMutation,
  useCheckOutMutation,
  useChangeMeetCarMutation,
} = api.enhanceEndpoints({
  endpoints: {
    // No viewport is requested twice, so a kept response would never be used.
    listMeets: { providesTags: [MEET_LISTS_TAG], keepUnusedDataFor: 0 },
    listMyMeets: { providesTags: [MEET_LISTS_TAG] },
    getPublicMeetCount: { providesTags: [MEET_LISTS_TAG] },
    getMeet: { providesTags: (_meet, _error, { meetId }) => [getMeetTag(meetId)] },
    createMeet: { invalidatesTags: [MEET_LISTS_TAG] },
    updateMeet: meetMutation,
    cancelMeet: meetMutation,
    checkIn: meetMutation,
    checkOut: meetMutation,
    saveRsvp: {
      ...meetMutation,
      onQueryStarted: ({ meetId, body }, lifecycle) =>
        updateCachedMeet(lifecycle, meetId, { isGoing: true, myCarId: body.carId ?? null }),
    },
    deleteRsvp: {
      ...meetMutation,
      onQueryStarted: ({ meetId }, lifecycle) =>
        updateCachedMeet(lifecycle, meetId, { isGoing: false }),
    },
    changeMeetCar: {
      ...meetMutation,
      onQueryStarted: ({ meetId, body }, lifecycle) =>
        updateCachedMeet(lifecycle, meetId, { myCarId: body.carId ?? null }),
    },
  },
});
