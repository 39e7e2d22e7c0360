import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { MessageRowModel } from '../../components/messages/messageRows';
import type { ThreadMessage } from '../../store/messages/messageSelectors';

/** Within this fraction of its height from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.35;

interface MessageScroll {
  listRef: RefObject<FlashListRef<MessageRowModel> | null>;
  isScrolledUp: boolean;
  /** The messages that other members have sent since the user scrolled up. */
  newMessageCount: number;
  scrollToNewest(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  handleResize(): void;
}

/** Keeps the newest message in view when the keyboard or the composer grows, unless the user scrolled up. */
export function useMessageScroll(messages: ThreadMessage[]): MessageScroll {
  const listRef = useRef<FlashListRef<MessageRowModel>>(null);
  const offsetRef = useRef(0);
  // The newest sequence at the time when the user scrolled up.
  const [seenSequence, setSeenSequence] = useState<number>();
  const newestSequence = messages.filter(({ status }) => status === 'sent').at(-1)?.sequence ?? 0;
  const lastMessage = messages.at(-1);
  const pendingId = lastMessage?.status === 'pending' ? lastMessage.id : undefined;

  const scrollToNewest = useCallback(() => {
    setSeenSequence(undefined);
    listRef.current?.scrollToEnd({ animated: false });
  }, []);

  useEffect(() => {
    if (pendingId) {
      scrollToNewest();
    }
  }, [pendingId, scrollToNewest]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    // A tall new message also increases the distance, so only an upward movement counts.
    const hasMovedUp = contentOffset.y < offsetRef.current;
    offsetRef.current = contentOffset.y;
    if (endDistance <= layoutMeasurement.height * FOLLOW_THRESHOLD) {
      setSeenSequence(undefined);
    } else if (hasMovedUp) {
      setSeenSequence(current => current ?? newestSequence);
    }
  }

  function handleResize(): void {
    if (seenSequence === undefined) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return {
    listRef,
    isScrolledUp: seenSequence !== undefined,
    newMessageCount: messages.filter(
      ({ isOwn, sequence }) => !isOwn && (sequence ?? 0) > (seenSequence ?? Infinity),
    ).length,
    scrollToNewest,
    handleScroll,
    handleResize,
  };
}
