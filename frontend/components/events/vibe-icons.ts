import type { Vibe } from '@quadhop/domain/events/event';

import type { IconName } from '../ui/icon';

export const VIBE_ICONS: Record<Vibe, { filled: IconName; outline: IconName }> = {
  party: { filled: 'sparkles', outline: 'sparkles-outline' },
  talk: { filled: 'mic', outline: 'mic-outline' },
  food: { filled: 'pizza', outline: 'pizza-outline' },
  music: { filled: 'musical-notes', outline: 'musical-notes-outline' },
  sports: { filled: 'basketball', outline: 'basketball-outline' },
  study: { filled: 'book', outline: 'book-outline' },
  other: { filled: 'planet', outline: 'planet-outline' },
};
