import type { ThreadSummary } from '../../services/api/generated/endpoints';
import { Avatar } from '../ui';

export function ThreadAvatar({ thread, size }: { thread: ThreadSummary; size: number }) {
  return (
    <Avatar
      name={thread.name}
      imageUrl={thread.otherUser?.avatarUrl}
      size={size}
      isSquare={thread.kind !== 'dm'}
    />
  );
}
