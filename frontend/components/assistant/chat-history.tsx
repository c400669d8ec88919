import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Chat } from '../../hooks/assistant/use-chat';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useIsReducedMotion } from '../../hooks/use-device';
import { SPACING } from '../../styles/tokens';
import { Button } from '../ui/button';
import { ExchangeView } from './exchange-view';

/** Each cited card listens to its event, so older exchanges are mounted only on request. */
const EXCHANGE_PAGE_SIZE = 5;

interface ChatHistoryProps {
  chat: Chat;
  canSend: boolean;
  /** Scrolls with the history, above it. */
  children: ReactNode;
}

export function ChatHistory({ chat, canSend, children }: ChatHistoryProps): ReactElement {
  const { exchanges } = chat;
  const isReducedMotion = useIsReducedMotion();
  const [visibleCount, setVisibleCount] = useState(EXCHANGE_PAGE_SIZE);
  const scrollRef = useRef<ScrollView>(null);
  const lastExchangeYRef = useRef(0);
  const isFollowingRef = useRef(true);
  const lastExchange = exchanges.at(-1);
  useAnnouncement(lastExchange?.answer?.text ?? lastExchange?.errorMessage);

  // A reply with five cards is taller than the screen, so its start is shown rather than its end.
  function scrollToLastExchange(): void {
    if (!isFollowingRef.current) return;
    const y = Math.max(0, lastExchangeYRef.current - SPACING.sm);
    scrollRef.current?.scrollTo({ y, animated: !isReducedMotion });
  }

  useEffect(() => {
    isFollowingRef.current = true;
  }, [lastExchange]);

  function showEarlierExchanges(): void {
    isFollowingRef.current = false;
    setVisibleCount(visibleCount + EXCHANGE_PAGE_SIZE);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToLastExchange}
      onScrollBeginDrag={() => (isFollowingRef.current = false)}
    >
      {children}
      {exchanges.length > visibleCount && (
        <Button
          label="Show earlier messages"
          variant="plain"
          size="small"
          onPress={showEarlierExchanges}
        />
      )}
      {exchanges.slice(-visibleCount).map((exchange) => (
        <View
          key={exchange.id}
          onLayout={({ nativeEvent }) => {
            if (exchange !== lastExchange) return;
            lastExchangeYRef.current = nativeEvent.layout.y;
            scrollToLastExchange();
          }}
        >
          <ExchangeView
            exchange={exchange}
            isPending={chat.isPending && exchange === lastExchange}
            canRetry={canSend}
            onRetry={() => chat.retryExchange(exchange)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
