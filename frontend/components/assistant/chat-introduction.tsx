import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { RowGroup } from '../ui/card';
import type { IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { AssistantLabel } from './exchange-view';

export const EXAMPLE_REQUESTS: { message: string; icon: IconName }[] = [
  { message: 'Free food tonight', icon: 'pizza-outline' },
  { message: 'Live music this weekend', icon: 'musical-notes-outline' },
  { message: 'Talks near Green Library', icon: 'mic-outline' },
  { message: 'What’s on near me right now?', icon: 'walk-outline' },
];

interface ChatIntroductionProps {
  canSend: boolean;
  onSend(message: string): void;
}

/** The empty state of the chat. */
export function ChatIntroduction({ canSend, onSend }: ChatIntroductionProps): ReactElement {
  return (
    <View style={styles.content}>
      <View style={styles.text}>
        <AssistantLabel />
        <AppText variant="largeTitle" role="heading">
          What are you up for?
        </AppText>
        <AppText color="textSecondary">
          Ask for a topic, a time or a place. I answer only with real events, and link each one to
          its source. This chat is saved only on your phone.
        </AppText>
      </View>
      <RowGroup>
        {EXAMPLE_REQUESTS.map(({ message, icon }) => (
          <ListRow
            key={message}
            label={message}
            icon={icon}
            isDisabled={!canSend}
            onPress={() => onSend(message)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
  text: { gap: SPACING.sm },
});
