import { api, type NotificationPage } from './generated/endpoints';
import { definePagedQuery, type PageCursor } from './pagination';

export const { useNotificationPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    notificationPages: build.infiniteQuery<NotificationPage, void, PageCursor>({
      ...definePagedQuery(() => ({ url: '/me/notifications' })),
      providesTags: ['Notifications'],
    }),
  }),
});
