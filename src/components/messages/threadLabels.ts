import type { Message, ThreadSummary } from '../../services/api/generated/endpoints';
import { formatCount, joinDetails } from '../../utils/text';

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function describeThread({ kind, otherUser, memberCount }: ThreadSummary): string {
  return otherUser
    ? `@${otherUser.handle}`
    : joinDetails(kind === 'club' ? 'Club chat' : 'Group', formatCount(memberCount, 'member'));
}

/** One line that stands for a message in the thread list. */
export function describeContent({
  text,
  mediaType,
}: Partial<Pick<Message, 'text' | 'mediaType'>>): string {
  if (text) {
    return text.trim().replace(/\s+/g, ' ');
  }
  if (mediaType) {
    return mediaType === 'image' ? 'Photo' : 'Video';
  }
  return 'Shared a meet';
}

export function describeLastMessage({ kind, lastMessage }: ThreadSummary, userId: string): string {
  if (!lastMessage) {
    return 'No messages yet';
  }
  const content = describeContent(lastMessage);
  if (lastMessage.sender.id === userId) {
    return `You: ${content}`;
  }
  return kind === 'dm' ? content : `${getFirstName(lastMessage.sender.displayName)}: ${content}`;
}
