import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';

export const FONT_SOURCES = {
  BricolageGrotesque_700Bold,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Figtree_700Bold,
};

const DISPLAY_FONT = 'BricolageGrotesque_700Bold';

export const TYPOGRAPHY = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: DISPLAY_FONT, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  largeTitle: { fontFamily: DISPLAY_FONT, fontSize: 26, lineHeight: 31, letterSpacing: -0.4 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  headline: { fontFamily: 'Figtree_700Bold', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Figtree_500Medium', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Figtree_700Bold', fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: 'Figtree_700Bold', fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
