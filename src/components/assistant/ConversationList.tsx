import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { Exchange } from '@/types/assistant';

import { ExchangeBubbles } from './ExchangeBubbles';

const END_PADDING = SPACING.lg;

interface ConversationListProps {
  /** Oldest first. */
  exchanges: Exchange[];
  canSend: boolean;
  onSend(message: string): void;
  onRetry(exchange: Exchange): void;
}

/** The list is inverted, so the newest message stays in view when the keyboard opens or the input grows. */
export function ConversationList({ exchanges, canSend, onSend, onRetry }: ConversationListProps): ReactNode {
  const listRef = useRef<FlatList<Exchange>>(null);
  const listHeightRef = useRef(Infinity);
  const newestFirst = [...exchanges].reverse();
  const [newest] = newestFirst;
  const newestId = newest?.id;
  const announcement = newest?.response?.reply ?? newest?.errorMessage;

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, newestId]);

  /** Shows the newest exchange, from its start when it is taller than the list. */
  function scrollToNewest({ nativeEvent }: LayoutChangeEvent): void {
    const overflow = nativeEvent.layout.height + END_PADDING - listHeightRef.current;
    listRef.current?.scrollToOffset({ offset: Math.max(0, overflow), animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirst}
      keyExtractor={({ id }) => String(id)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height;
      }}
      renderItem={({ item }) => (
        <View onLayout={item.id === newestId ? scrollToNewest : undefined}>
          {' '}
          <ExchangeBubbles
            exchange={item}
            canRetry={canSend}
            onRetry={onRetry}
            canChoose={canSend && item.id === newestId}
            onChoose={onSend}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end puts a short conversation at the top, and paddingTop is at the bottom.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: END_PADDING,
  },
});
