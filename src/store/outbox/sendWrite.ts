import { sendGarageWrite } from '../garage/garageSync';
import { sendMessageWrite } from '../messages/outgoingMessages';
import type { AppThunk } from '../store';
import type { OutboxWrite } from './outboxWrite';

/** Sends one write and stores the response. Rejects with an ApiError. */
export function sendWrite(write: OutboxWrite): AppThunk<Promise<void>> {
  return write.kind === 'sendMessage' ? sendMessageWrite(write) : sendGarageWrite(write);
}
