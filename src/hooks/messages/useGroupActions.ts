import { StackActions, useNavigation } from '@react-navigation/native';
import { useDialogs, useToast } from '../../components/ui';
import {
  useRemoveGroupMemberMutation,
  type ThreadSummary,
  type UserSummary,
} from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { threadAccessLost } from '../../store/messages/messagesSlice';

interface GroupActions {
  leaveGroup(): Promise<void>;
  removeMember(member: UserSummary): Promise<void>;
}

/** Both actions ask first, and report a failure in a toast. */
export function useGroupActions({ id: threadId, name }: ThreadSummary): GroupActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const me = useAppSelector(selectMe);
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const [removeGroupMember] = useRemoveGroupMemberMutation();

  function closeThread(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Messages' }));
    dispatch(threadAccessLost(threadId));
  }

  return {
    async leaveGroup() {
      const isConfirmed = await confirmAction({
        title: `Leave ${name}?`,
        message: "You won't see its messages any more, unless someone adds you again.",
        confirmLabel: 'Leave',
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeGroupMember({ threadId, memberId: me.id })
          .unwrap()
          .then(closeThread, showError);
      }
    },
    async removeMember(member) {
      const isConfirmed = await confirmAction({
        title: `Remove ${member.displayName}?`,
        message: "They won't see this group's messages any more.",
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        await removeGroupMember({ threadId, memberId: member.id }).unwrap().catch(showError);
      }
    },
  };
}
