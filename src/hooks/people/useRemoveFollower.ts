import { useDialogs, useToast } from '../../components/ui';
import {
  useRemoveFollowerMutation,
  type UserSummary,
} from '../../services/api/generated/endpoints';

/** Returns a function that removes a follower after a confirmation. */
export function useRemoveFollower(): (user: UserSummary) => Promise<void> {
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const [removeFollower] = useRemoveFollowerMutation();

  return async user => {
    const isConfirmed = await confirmAction({
      title: `Remove @${user.handle}?`,
      message: "They'll stop following you. We won't tell them.",
      confirmLabel: 'Remove follower',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeFollower({ userId: user.id }).unwrap().catch(showError);
    }
  };
}
