import type { TextStyle } from 'react-native';

import type { Tone } from '@/types/ui';

const sharedColors = {
  accent: '#F2B45A',
  onAccent: '#0D0F0E',
  heroStart: '#2F6252',
  heroEnd: '#1B3A30',
  onHero: '#FFFFFF',
  onHeroSecondary: '#D3E6DD',
  heroRing: 'rgba(255, 255, 255, 0.06)',
  heroTrack: 'rgba(255, 255, 255, 0.22)',
  tabActive: '#FFFFFF',
  tabInactive: '#A5A5AB',
  badge: '#C62828',
  onBadge: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  scrimStart: 'rgba(0, 0, 0, 0)',
  scrimMiddle: 'rgba(0, 0, 0, 0.6)',
  scrimEnd: 'rgba(0, 0, 0, 0.82)',
};

const lightColors = {
  ...sharedColors,
  background: '#F4F7F5',
  transparentBackground: '#F4F7F500',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EFEC',
  segmentThumb: '#FFFFFF',
  border: '#E0E8E4',
  inputBorder: '#7F8F88',
  text: '#0D0F0E',
  textSecondary: '#3A4844',
  textTertiary: '#5C6863',
  primary: '#2F6252',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4F1EA',
  chartMuted: '#A9CDBE',
  tabBar: '#1C1C1E',
  neutral: '#3A4844',
  neutralContainer: '#E9EFEC',
  success: '#166534',
  successContainer: '#DCFCE7',
  info: '#1D4ED8',
  infoContainer: '#DBEAFE',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  danger: '#B91C1C',
  dangerContainer: '#FEE2E2',
  violet: '#6D28D9',
  violetContainer: '#EDE9FE',
  bronze: '#9A3412',
  bronzeContainer: '#FFEDD5',
  silver: '#334155',
  silverContainer: '#E2E8F0',
  gold: '#713F12',
  goldContainer: '#FDE68A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  background: '#0F1312',
  transparentBackground: '#0F131200',
  surface: '#1A201E',
  surfaceMuted: '#242C29',
  segmentThumb: '#35403C',
  border: '#2D3532',
  inputBorder: '#6F7E78',
  text: '#F1F5F3',
  textSecondary: '#C5CFCA',
  textTertiary: '#9AA7A1',
  primary: '#7CCBAE',
  onPrimary: '#0B2119',
  primaryContainer: '#1D332B',
  chartMuted: '#3F6B5B',
  tabBar: '#2A302E',
  neutral: '#C5CFCA',
  neutralContainer: '#242C29',
  success: '#86EFAC',
  successContainer: '#14331F',
  info: '#93C5FD',
  infoContainer: '#172A4D',
  warning: '#FCD34D',
  warningContainer: '#3B2C0C',
  danger: '#FCA5A5',
  dangerContainer: '#421A1A',
  violet: '#C4B5FD',
  violetContainer: '#2C2150',
  bronze: '#FDBA74',
  bronzeContainer: '#43240F',
  silver: '#E2E8F0',
  silverContainer: '#334155',
  gold: '#FDE047',
  goldContainer: '#453708',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** The background on which `colors[tone]` is readable. */
export function getContainerColor(colors: Colors, tone: Tone): string {
  return colors[`${tone}Container`];
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADII = { input: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 62;
export const SHADOWS = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.28)',
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'Fraunces_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  figure: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
  headline: { fontFamily: FONTS.serif, fontSize: 38, lineHeight: 46 },
  quote: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 25 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
