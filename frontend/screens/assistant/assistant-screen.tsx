import { ERROR_MESSAGES } from '@quadhop/domain/errors/error-messages';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActiveFilterChips } from '../../components/assistant/active-filter-chips';
import { ChatHistory } from '../../components/assistant/chat-history';
import { ChatIntroduction } from '../../components/assistant/chat-introduction';
import { LocationSharingCard } from '../../components/assistant/location-sharing-card';
import { MessageComposer } from '../../components/assistant/message-composer';
import { SuggestionChips } from '../../components/assistant/suggestion-chips';
import { Banner } from '../../components/ui/banner';
import { TabHeader } from '../../components/ui/headers';
import { IconButton } from '../../components/ui/icon-button';
import { Screen } from '../../components/ui/screen';
import { useScreenInsets } from '../../components/ui/screen-insets';
import { Tag } from '../../components/ui/tag';
import { useChat } from '../../hooks/assistant/use-chat';
import { useLocationSharing } from '../../hooks/assistant/use-location-sharing';
import { useRemainingMessageCount } from '../../hooks/assistant/use-remaining-message-count';
import { useIsOnline } from '../../hooks/use-device';
import { useIsKeyboardVisible } from '../../hooks/use-keyboard';
import { useOverlays } from '../../hooks/use-overlays';
import { SPACING } from '../../styles/tokens';

const LOW_MESSAGE_COUNT = 5;
const MIN_LONG_LABEL_WIDTH = 350;
/** Below this many points of height, counted at normal text size, the sharing card scrolls away. */
const MIN_PINNED_CARD_HEIGHT = 680;

export function AssistantScreen(): ReactElement {
  const insets = useScreenInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { requestConfirmation } = useOverlays();
  const sharing = useLocationSharing();
  const chat = useChat(sharing.coordinates);
  const remainingCount = useRemainingMessageCount();

  const lastExchange = chat.exchanges.at(-1);
  const isLimitReached = remainingCount === 0;
  const isAvailable = isOnline && !isLimitReached;
  const canSend = isAvailable && chat.isReady && !chat.isPending;
  const isCardPinned = !isKeyboardVisible && height / fontScale >= MIN_PINNED_CARD_HEIGHT;
  const sharingCard = <LocationSharingCard sharing={sharing} />;

  async function confirmClearHistory(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this chat?',
      message: 'Your messages and the replies are removed from this phone. You can’t undo this.',
      confirmLabel: 'Clear chat',
      isDestructive: true,
    });
    if (isConfirmed) chat.clearHistory();
  }

  return (
    <Screen>
      <TabHeader title="Assistant">
        {remainingCount !== null && (
          <Tag
            label={`${remainingCount} left${width < MIN_LONG_LABEL_WIDTH ? '' : ' today'}`}
            tone={remainingCount <= LOW_MESSAGE_COUNT ? 'warning' : 'brand'}
          />
        )}
        {lastExchange && (
          <IconButton
            label="Clear history"
            icon="trash-outline"
            onPress={() => void confirmClearHistory()}
          />
        )}
      </TabHeader>
      {isCardPinned && <View style={styles.pinnedCard}>{sharingCard}</View>}
      <ChatHistory chat={chat} canSend={canSend}>
        {!isCardPinned && sharingCard}
        {!lastExchange && <ChatIntroduction canSend={canSend} onSend={chat.sendMessage} />}
      </ChatHistory>
      <View
        style={[styles.footer, { paddingBottom: isKeyboardVisible ? SPACING.sm : insets.tabBar }]}
      >
        <ActiveFilterChips isLocationShared={sharing.coordinates !== null} />
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
            message="Offline"
            detail="Reconnect to ask the assistant"
            style={styles.banner}
          />
        )}
        {isOnline && isLimitReached && (
          <Banner
            icon="hourglass-outline"
            message={ERROR_MESSAGES.assistantLimitReached}
            style={styles.banner}
          />
        )}
        {isAvailable && lastExchange && (
          <SuggestionChips
            followUps={chat.continuableAnswer?.suggestions ?? []}
            lastMessage={lastExchange.message}
            canSend={canSend}
            onSend={chat.sendMessage}
          />
        )}
        <MessageComposer
          placeholder={
            chat.continuableAnswer?.isLocationRequired
              ? 'Name a place on campus'
              : 'Ask about events'
          }
          canSend={canSend}
          onSend={chat.sendMessage}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedCard: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.xs, paddingTop: SPACING.xs },
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.xs },
});
