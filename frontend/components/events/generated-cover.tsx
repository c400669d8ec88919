import type { Vibe } from '@quadhop/domain/events/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { VIBE_COLORS } from '../../styles/tokens';

const RINGS = [
  { radius: 76, opacity: 0.16 },
  { radius: 56, opacity: 0.2 },
  { radius: 38, opacity: 0.28 },
  { radius: 21, opacity: 0.55 },
];

function getStringHash(text: string): number {
  let hash = 0;
  for (const character of text) hash = (hash * 131 + character.charCodeAt(0)) % 1_000_003;
  return hash;
}

/** Rings on the vibe's colour, filling the parent. They stay clear of the lower left corner. */
export function GeneratedCover({ seed, vibe }: { seed: string; vibe: Vibe }): ReactElement {
  const { base, ring } = VIBE_COLORS[vibe];
  const hash = getStringHash(seed) * 37;
  const centerX = 20 + (hash % 80);
  const centerY = 8 + (Math.floor(hash / 80) % 28);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: base }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMin slice">
        {RINGS.map(({ radius, opacity }) => (
          <Circle key={radius} cx={centerX} cy={centerY} r={radius} fill={ring} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}
