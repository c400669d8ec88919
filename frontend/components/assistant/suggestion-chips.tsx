import type { ReactElement } from 'react';

import type { Exchange } from '../../stores/assistant-store';
import { Chip, ChipRow } from '../ui/chip';
import { EXAMPLE_REQUESTS } from './chat-introduction';

interface SuggestionChipsProps {
  lastExchange: Exchange;
  canSend: boolean;
  onSend(message: string): void;
}

/** Offers the last reply's follow-ups, or example requests when it has none. */
export function SuggestionChips({
  lastExchange,
  canSend,
  onSend,
}: SuggestionChipsProps): ReactElement {
  const followUps = lastExchange.answer?.suggestions ?? [];
  const examples = EXAMPLE_REQUESTS.map(({ message }) => message).filter(
    (message) => message.toLowerCase() !== lastExchange.message.toLowerCase(),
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
