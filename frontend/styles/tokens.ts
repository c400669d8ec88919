import type { Vibe } from '@quadhop/domain/events/event';

const LIGHT_COLORS = {
  background: '#FBF8EC',
  surface: '#FFFFFF',
  border: '#E7E2D0',
  text: '#16282B',
  textSecondary: '#52686B',
  brand: '#0F4A50',
  onBrand: '#FFFFFF',
  brandSubtle: '#E2F1EE',
  /** For fills only. Text uses `accentText`. */
  accent: '#F08A7A',
  accentText: '#B5402F',
  success: '#14683F',
  successSubtle: '#DDF3E4',
  danger: '#B3362C',
  dangerSubtle: '#FDE9E6',
  warning: '#7F5200',
  warningSubtle: '#FFF0D1',
  tabBar: '#0F4A50',
  skeleton: '#EFEBDA',
  switchTrack: '#849597',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0B1A1D',
  surface: '#14282C',
  border: '#244045',
  text: '#EEF4F1',
  textSecondary: '#9DB4B4',
  brand: '#7FD6CB',
  onBrand: '#06282B',
  brandSubtle: '#1B3A3D',
  accent: '#F08A7A',
  accentText: '#FFA898',
  success: '#6FDCA2',
  successSubtle: '#143A29',
  danger: '#FF9C92',
  dangerSubtle: '#42201D',
  warning: '#F5C66B',
  warningSubtle: '#3A2D10',
  tabBar: '#1D3D42',
  skeleton: '#1F373B',
  switchTrack: '#587276',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Colours that are the same in light and dark: over pictures, the camera and teal grounds. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  teal: '#0F4A50',
  cream: '#FBF8EC',
  coral: '#F08A7A',
  onTealSecondary: '#CFE3E0',
  translucentWhite: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(4, 16, 18, 0.55)',
  transparent: 'transparent',
};

export const VIBE_COLORS: Record<Vibe, { base: string; ring: string }> = {
  party: { base: '#B8306F', ring: '#FF9E8A' },
  talk: { base: '#2F5296', ring: '#9CC7FF' },
  food: { base: '#C4531B', ring: '#FFD27A' },
  music: { base: '#5B3AB0', ring: '#FF9ED2' },
  sports: { base: '#17784A', ring: '#C8F07A' },
  study: { base: '#0E6F7C', ring: '#9BE8DC' },
  other: { base: '#6B5B45', ring: '#F0DDB0' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;
export const RADII = { tag: 8, input: 14, card: 20, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

export const SHADOWS = {
  card: '0 1px 2px rgba(22, 40, 43, 0.05)',
  floating: '0 4px 14px rgba(4, 16, 18, 0.22)',
};
