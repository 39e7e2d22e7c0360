import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Selection } from '../../hooks/messages/useSelection';
import type { ThreadSummary, UserSummary } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { UserRow } from '../profile/UserRow';
import { EmptyState, ListRow, SegmentedControl } from '../ui';
import { CheckRow } from './CheckRow';
import { ContactList } from './ContactList';
import { ThreadAvatar } from './ThreadAvatar';
import { describeThread } from './threadLabels';
import { ThreadSearchList } from './ThreadSearchList';

interface RecipientPickerProps {
  threads: Selection<ThreadSummary>;
  users: Selection<UserSummary>;
}

export function RecipientPicker({ threads, users }: RecipientPickerProps) {
  const [segment, setSegment] = useState<'threads' | 'users'>('threads');
  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl
          segments={[
            { value: 'threads', label: joinDetails('Chats', threads.items.length) },
            { value: 'users', label: joinDetails('People', users.items.length) },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'threads' ? (
        <ThreadSearchList
          renderThread={thread => (
            <CheckRow
              isChecked={threads.isSelected(thread)}
              onToggle={() => threads.toggleItem(thread)}
            >
              <ListRow
                title={thread.name}
                subtitle={describeThread(thread)}
                leading={<ThreadAvatar thread={thread} size={48} />}
              />
            </CheckRow>
          )}
          emptyState={
            <EmptyState
              icon="chatbubbles-outline"
              title="No chats yet"
              message="Send this meet to someone to start one."
              action={{ label: 'Pick people', onPress: () => setSegment('users') }}
            />
          }
        />
      ) : (
        <ContactList
          renderContact={user => (
            <CheckRow isChecked={users.isSelected(user)} onToggle={() => users.toggleItem(user)}>
              <UserRow user={user} onPress={null} />
            </CheckRow>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
