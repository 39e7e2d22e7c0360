import { isTransientError, serializeApiError } from '../../services/api/apiError';
import type { Unsubscribe } from '../../utils/listeners';
import type { AppStore } from '../store';
import {
  selectOutboxEntries,
  selectOutboxEntry,
  selectSendableEntries,
  writeRefused,
  writeReleased,
  writesRemoved,
  type OutboxEntry,
} from './outboxSlice';
import type { OutboxWrite } from './outboxWrite';
import { sendWrite } from './sendWrite';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

/** Sends queued writes whenever the phone is online, until the returned function is called. */
export function startOutboxProcessor(store: AppStore): Unsubscribe {
  const sendingQueues = new Set<string>();
  // By write, not by queue, so that a write which replaces a waiting one is sent at once.
  const retryTimers = new Map<OutboxWrite, ReturnType<typeof setTimeout>>();
  const backoffsMs = new Map<string, number>();
  let wasSocketConnected = false;
  let isStopped = false;

  function scheduleRetry(queue: string, write: OutboxWrite): void {
    const backoffMs = backoffsMs.get(queue) ?? INITIAL_BACKOFF_MS;
    backoffsMs.set(queue, Math.min(backoffMs * 2, MAX_BACKOFF_MS));
    const timer = setTimeout(() => {
      retryTimers.delete(write);
      processQueues();
    }, backoffMs);
    retryTimers.set(write, timer);
  }

  function cancelRetryTimers(): void {
    retryTimers.forEach(timer => clearTimeout(timer));
    retryTimers.clear();
  }

  async function sendEntry({ recordId, queue, write }: OutboxEntry): Promise<void> {
    // An edit during the request replaces the entry, and the result must not settle the new one.
    const isCurrent = () => selectOutboxEntry(store.getState(), recordId)?.write === write;
    sendingQueues.add(queue);
    try {
      await store.dispatch(sendWrite(write));
      backoffsMs.delete(queue);
      if (isCurrent()) {
        store.dispatch(writesRemoved([recordId]));
      }
    } catch (error) {
      if (isTransientError(error)) {
        scheduleRetry(queue, write);
      } else if (isCurrent()) {
        store.dispatch(writeRefused({ recordId, error: serializeApiError(error) }));
      }
    }
    sendingQueues.delete(queue);
    processQueues();
  }

  function processQueues(): void {
    const state = store.getState();
    const { isOnline, isSocketConnected } = state.device;
    const hasReconnected = isSocketConnected && !wasSocketConnected;
    wasSocketConnected = isSocketConnected;
    if (isStopped || !isOnline || hasReconnected) {
      cancelRetryTimers();
    }
    if (isStopped || !isOnline) {
      return;
    }
    for (const entry of selectSendableEntries(state)) {
      if (!sendingQueues.has(entry.queue) && !retryTimers.has(entry.write)) {
        sendEntry(entry);
      }
    }
  }

  for (const entry of selectOutboxEntries(store.getState()).filter(({ isHeld }) => isHeld)) {
    store.dispatch(writeReleased(entry.recordId));
  }
  const unsubscribe = store.subscribe(processQueues);
  processQueues();

  return () => {
    isStopped = true;
    unsubscribe();
    cancelRetryTimers();
  };
}
