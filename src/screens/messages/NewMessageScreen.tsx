import { ContactList } from '../../components/messages/ContactList';
import { UserRow } from '../../components/profile/UserRow';
import { IconCircle, ListRow, OfflineBanner, Screen, ScreenHeader } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';

export function NewMessageScreen({ navigation }: RootStackScreenProps<'NewMessage'>) {
  return (
    <Screen>
      <ScreenHeader title="New message" backIcon="close" />
      <OfflineBanner />
      <ContactList
        header={
          <ListRow
            title="New group"
            subtitle="Chat with several people at once"
            leading={<IconCircle name="people-outline" size={48} />}
            onPress={() => navigation.navigate('NewGroup')}
          />
        }
        renderContact={user => (
          <UserRow
            user={user}
            trailing={null}
            onPress={() => navigation.replace('DirectThread', { userId: user.id })}
          />
        )}
      />
    </Screen>
  );
}
