import { VIBE_LABELS, VIBES, type Vibe } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../ui/chip';
import { VIBE_ICONS } from './vibe-icons';

interface VibeChipsProps {
  selectedVibes: Vibe[];
  onPress(vibe: Vibe): void;
  role: 'checkbox' | 'radio';
  isInset?: boolean;
}

export function VibeChips({ selectedVibes, onPress, role, isInset }: VibeChipsProps): ReactElement {
  return (
    <ChipRow isInset={isInset}>
      {VIBES.map((vibe) => {
        const isSelected = selectedVibes.includes(vibe);
        return (
          <Chip
            key={vibe}
            role={role}
            label={VIBE_LABELS[vibe]}
            icon={isSelected ? VIBE_ICONS[vibe].filled : VIBE_ICONS[vibe].outline}
            isSelected={isSelected}
            onPress={() => onPress(vibe)}
          />
        );
      })}
    </ChipRow>
  );
}
