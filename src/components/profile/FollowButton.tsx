import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { toggleFollow } from '../../store/account/follows';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button, useDialogs, useToast } from '../ui';

const LABELS = { none: 'Follow', pending: 'Requested', accepted: 'Following' };

/** Follows, requests, cancels a request or unfollows. Renders nothing for the signed-in user. */
export function FollowButton({ user }: { user: Person }) {
  const dispatch = useAppDispatch();
  const myId = useAppSelector(state => selectMe(state).id);
  const { confirmAction } = useDialogs();
  const { showError } = useToast();
  const isSavingRef = useRef(false);

  async function confirmChange(): Promise<boolean> {
    if (!user.isPrivate || user.followStatus !== 'accepted') {
      return true;
    }
    return confirmAction({
      title: `Unfollow @${user.handle}?`,
      message: "Their profile is private, so you'd have to ask to follow them again.",
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
  }

  async function handlePress(): Promise<void> {
    if ((await confirmChange()) && !isSavingRef.current) {
      isSavingRef.current = true;
      await dispatch(toggleFollow(user)).catch(showError);
      isSavingRef.current = false;
    }
  }

  if (user.id === myId) {
    return null;
  }
  const label = LABELS[user.followStatus];
  return (
    <Button
      isCompact
      variant={user.followStatus === 'none' ? 'primary' : 'secondary'}
      label={label}
      aria-label={`${label} ${user.displayName}`}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

// Wide enough for every label, so that the row does not shift.
const styles = StyleSheet.create({ button: { minWidth: 102 } });
