import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../ui/chip';
import { EXAMPLE_REQUESTS } from './chat-introduction';

interface SuggestionChipsProps {
  followUps: string[];
  lastMessage: string;
  canSend: boolean;
  onSend(message: string): void;
}

/** Offers `followUps`, or example requests when there are none. */
export function SuggestionChips({
  followUps,
  lastMessage,
  canSend,
  onSend,
}: SuggestionChipsProps): ReactElement {
  const examples = EXAMPLE_REQUESTS.map(({ message }) => message).filter(
    (message) => message.toLowerCase() !== lastMessage.toLowerCase(),
  );
  return (
    <ChipRow>
      {(followUps.length > 0 ? followUps : examples).map((message) => (
        <Chip
          key={message}
          role="button"
          label={message}
          isDisabled={!canSend}
          onPress={() => onSend(message)}
        />
      ))}
    </ChipRow>
  );
}
