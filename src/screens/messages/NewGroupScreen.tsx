import { MemberPicker } from '../../components/messages/MemberPicker';
import type { RootStackScreenProps } from '../../navigation/types';

export function NewGroupScreen({ navigation }: RootStackScreenProps<'NewGroup'>) {
  return (
    <MemberPicker
      title="New group"
      submitLabel="Next"
      onSubmit={members => navigation.navigate('NameGroup', { members })}
    />
  );
}
