import { useState } from 'react';
import { v4 as generateId } from 'uuid';
import { GroupNameForm } from '../../components/messages/GroupNameForm';
import { UserRow } from '../../components/profile/UserRow';
import { RowGroup } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { useCreateThreadMutation } from '../../services/api/generated/endpoints';
import { formatCount } from '../../utils/text';

export function NameGroupScreen({ navigation, route }: RootStackScreenProps<'NameGroup'>) {
  const { members } = route.params;
  const [threadId] = useState(() => generateId());
  const [createThread] = useCreateThreadMutation();

  async function createGroup(name: string): Promise<void> {
    const memberIds = members.map(({ id }) => id);
    await createThread({ body: { id: threadId, kind: 'group', name, memberIds } }).unwrap();
    navigation.popTo('Tabs', { screen: 'Messages' });
    navigation.navigate('Thread', { threadId });
  }

  return (
    <GroupNameForm title="Name the group" submitLabel="Create group" onSubmit={createGroup}>
      <RowGroup title={`You and ${formatCount(members.length, 'other')}`}>
        {members.map(member => (
          <UserRow key={member.id} user={member} onPress={null} />
        ))}
      </RowGroup>
    </GroupNameForm>
  );
}
