import { sendGarageWrite } from '../garage/garageSync';
import type { AppThunk } from '../store';
import type { OutboxWrite } from './outboxWrite';

/** Sends one write and stores the response. Rejects with an ApiError. */
export function sendWrite(write: OutboxWrite): AppThunk<Promise<void>> {
  return sendGarageWrite(write);
}
