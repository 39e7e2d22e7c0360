import type { UserSummary } from '../../services/api/generated/endpoints';
import { Avatar, IconCircle } from '../ui';

/** `user` is null for a private member. */
export function SpotterAvatar({ user, size }: { user: UserSummary | null; size: number }) {
  return user ? (
    <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={size} />
  ) : (
    <IconCircle name="lock-closed" color="textMuted" size={size} />
  );
}
