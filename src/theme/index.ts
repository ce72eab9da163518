import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A0F1A',
  backgroundDeep: '#020617',
  surface: '#131922',
  surfacePressed: '#1C2430',
  sheet: '#0F1419',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.12)',
  borderInput: 'rgba(255, 255, 255, 0.35)',
  track: 'rgba(255, 255, 255, 0.12)',
  switchTrack: '#4B5563',
  accent: '#00C97C',
  accentTint: 'rgba(0, 201, 124, 0.12)',
  accentMuted: 'rgba(0, 201, 124, 0.4)',
  onAccent: '#0A0F1A',
  text: '#FFFFFF',
  body: '#D1D5DB',
  muted: '#9DA8B6',
  error: '#F87171',
  destructive: '#B91C1C',
  warning: '#F59E0B',
  information: '#60A5FA',
  violet: '#A78BFA',
  pink: '#F472B6',
  scrim: 'rgba(2, 6, 23, 0.7)',
  imageOverlay: 'rgba(10, 15, 26, 0.78)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Colours that also have a tint, for badges, avatars and icon circles. */
export const tints = {
  accent: colors.accentTint,
  information: 'rgba(96, 165, 250, 0.14)',
  warning: 'rgba(245, 158, 11, 0.14)',
  error: 'rgba(248, 113, 113, 0.14)',
  violet: 'rgba(167, 139, 250, 0.14)',
  pink: 'rgba(244, 114, 182, 0.14)',
  muted: 'rgba(255, 255, 255, 0.06)',
} as const;

export type Tone = keyof typeof tints;

export const gradients = {
  background: [colors.background, colors.sheet, colors.backgroundDeep],
  heroCard: ['rgba(0, 201, 124, 0.2)', 'rgba(0, 201, 124, 0.05)'],
  /** At the second stop, accent text keeps a contrast of 5 over a white picture. */
  imageToSurface: [`${colors.surface}00`, colors.surface],
  imageScrim: ['rgba(10, 15, 26, 0)', 'rgba(10, 15, 26, 0.82)', 'rgba(10, 15, 26, 0.96)'],
  statusBarScrim: ['rgba(10, 15, 26, 0.7)', 'rgba(10, 15, 26, 0)'],
  heroFade: ['rgba(10, 15, 26, 0)', 'rgba(10, 15, 26, 0.88)', colors.background],
  heroEdge: [colors.background, 'rgba(10, 15, 26, 0)'],
  tabBarFade: ['rgba(2, 6, 23, 0)', 'rgba(2, 6, 23, 0.94)', colors.backgroundDeep],
} as const;

export const spacing = { xxs: 2, xs: 6, sm: 10, md: 16, lg: 20, xl: 28, gutter: 20 } as const;

export const radii = { xs: 8, sm: 12, md: 16, lg: 20, authCard: 22, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 52, button: 56, tabBar: 66, heroCard: 224 } as const;

export const durations = { fast: 180, normal: 320, slow: 700 } as const;

export const fonts = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  subheading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bound on text scaling inside controls whose width is fixed, such as the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;
