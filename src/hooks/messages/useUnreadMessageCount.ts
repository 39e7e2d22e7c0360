import { useGetUnreadMessageCountQuery } from '../../services/api/generated/endpoints';

export function useUnreadMessageCount(): number {
  // Selecting the count keeps a refetch with the same result from rendering the tab navigator.
  return useGetUnreadMessageCountQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }),
  }).unreadCount;
}
