import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelection } from '../../hooks/messages/useSelection';
import type { Thread, UserSummary } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { MESSAGE_ERROR_MESSAGES } from '../../services/errorMessages/messages';
import { spacing } from '../../theme';
import { UserRow } from '../profile/UserRow';
import {
  ActionBar,
  Banner,
  Button,
  Chip,
  KeyboardScreen,
  OfflineBanner,
  ScreenHeader,
} from '../ui';
import { CheckRow } from './CheckRow';
import { ContactList } from './ContactList';

interface MemberPickerProps {
  title: string;
  submitLabel: string;
  /** The group that the picked users join. Without it they form a new group with the user. */
  group?: Pick<Thread, 'memberIds' | 'memberCount'>;
  isSubmitting?: boolean;
  onSubmit(users: UserSummary[]): void;
}

export function MemberPicker({
  title,
  submitLabel,
  group,
  isSubmitting,
  onSubmit,
}: MemberPickerProps) {
  const chipsRef = useRef<ScrollView>(null);
  const { items: users, isSelected, toggleItem } = useSelection<UserSummary>();
  const isOverLimit = (group?.memberCount ?? 1) + users.length > LIMITS.groupMemberCount;

  return (
    <KeyboardScreen>
      <ScreenHeader title={title} />
      <OfflineBanner />
      <ContactList
        renderContact={user => {
          const isMember = group?.memberIds.includes(user.id) ?? false;
          return (
            <CheckRow
              isChecked={isMember || isSelected(user)}
              isDisabled={isMember}
              onToggle={() => toggleItem(user)}
            >
              <UserRow user={user} detail={isMember ? 'In the group' : undefined} onPress={null} />
            </CheckRow>
          );
        }}
      />
      <ActionBar>
        {isOverLimit && <Banner tone="danger" message={MESSAGE_ERROR_MESSAGES.group_full} />}
        {users.length > 0 && (
          <ScrollView
            ref={chipsRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={() => chipsRef.current?.scrollToEnd()}
            style={styles.chips}
            contentContainerStyle={styles.chipsContent}
          >
            {users.map(user => (
              <Chip
                key={user.id}
                label={user.displayName}
                icon="close"
                iconColor="textMuted"
                onPress={() => toggleItem(user)}
              />
            ))}
          </ScrollView>
        )}
        <Button
          label={submitLabel}
          disabled={users.length === 0 || isOverLimit}
          isLoading={isSubmitting}
          onPress={() => onSubmit(users)}
        />
      </ActionBar>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  chipsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
