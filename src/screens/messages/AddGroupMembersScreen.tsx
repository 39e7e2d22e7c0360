import { MemberPicker } from '../../components/messages/MemberPicker';
import { useToast } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import {
  useAddGroupMembersMutation,
  type UserSummary,
} from '../../services/api/generated/endpoints';

export function AddGroupMembersScreen({
  navigation,
  route,
}: RootStackScreenProps<'AddGroupMembers'>) {
  const { group } = route.params;
  const { showError } = useToast();
  const [addGroupMembers, { isLoading }] = useAddGroupMembersMutation();

  function addMembers(users: UserSummary[]): void {
    addGroupMembers({ threadId: group.id, body: { memberIds: users.map(({ id }) => id) } })
      .unwrap()
      .then(() => navigation.goBack(), showError);
  }

  return (
    <MemberPicker
      title="Add people"
      submitLabel="Add to group"
      group={group}
      isSubmitting={isLoading}
      onSubmit={addMembers}
    />
  );
}
