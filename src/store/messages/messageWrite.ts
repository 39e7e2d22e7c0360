import type { LocalMedia } from '../../platform/media';
import type { MeetSummary } from '../../services/api/generated/endpoints';

export interface MessageContent {
  text?: string;
  media?: LocalMedia;
  meet?: MeetSummary;
}

/** A message that the server has not acknowledged. The outbox holds its only copy. */
export interface MessageWrite extends MessageContent {
  kind: 'sendMessage';
  id: string;
  threadId: string;
  queuedAt: string;
}
