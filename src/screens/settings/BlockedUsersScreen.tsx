import { UserRow } from '../../components/profile/UserRow';
import {
  Button,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  useDialogs,
  useToast,
} from '../../components/ui';
import { useUnblockUserMutation, type Person } from '../../services/api/generated/endpoints';
import { useBlockedUserPagesInfiniteQuery } from '../../services/api/peopleLists';

export function BlockedUsersScreen() {
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const query = useBlockedUserPagesInfiniteQuery();
  const [unblockUser] = useUnblockUserMutation();

  async function confirmUnblock({ id, handle }: Person): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Unblock @${handle}?`,
      message: "They'll be able to find, follow and message you again.",
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) {
      await unblockUser({ userId: id }).unwrap().catch(showError);
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <OfflineBanner />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <UserRow
            user={item}
            onPress={null}
            trailing={
              <Button
                isCompact
                variant="secondary"
                label="Unblock"
                aria-label={`Unblock ${item.displayName}`}
                onPress={() => confirmUnblock(item)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            bodyStyle="suv"
            title="Nobody blocked"
            message="To block someone, open the menu on their profile. They won't be able to see, follow or message you."
          />
        }
      />
    </Screen>
  );
}
