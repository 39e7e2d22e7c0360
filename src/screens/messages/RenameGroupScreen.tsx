import { GroupNameForm } from '../../components/messages/GroupNameForm';
import type { RootStackScreenProps } from '../../navigation/types';
import { useRenameGroupMutation } from '../../services/api/generated/endpoints';

export function RenameGroupScreen({ navigation, route }: RootStackScreenProps<'RenameGroup'>) {
  const { group } = route.params;
  const [renameGroup] = useRenameGroupMutation();

  async function saveName(name: string): Promise<void> {
    await renameGroup({ threadId: group.id, body: { name } }).unwrap();
    navigation.goBack();
  }

  return (
    <GroupNameForm
      title="Rename group"
      submitLabel="Save name"
      initialName={group.name}
      onSubmit={saveName}
    />
  );
}
