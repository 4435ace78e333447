export const palette = {
  background: '#0A0A0A',
  rail: '#0E0E0E',
  panel: '#141414',
  card: '#1C1C1C',
  cardRaised: '#262626',
  border: '#2A2A2A',
  track: '#363636',
  shadow: '#000000',

  accent: '#DC143C',
  accentBright: '#FF2D55',
  wave: '#FF5C7A',

  text: '#FFFFFF',
  textSoft: '#D0D0D6',
  textSecondary: '#A0A0A0',
  textTertiary: '#8E8E93',
  textOnColor: '#0A0A0A',

  connected: '#4CAF50',
  warning: '#FF9800',
  destructive: '#FF6B5C',
  transparent: '#00000000',
} as const;

export const typeColors = {
  I: '#FF7A59',
  II: '#FFB02E',
  III: '#FFE566',
  IV: '#A5D64A',
  V: '#2BD4A8',
  VI: '#C58BF2',
  VII: '#FF8FC0',
  T: '#FFFFFF',
} as const;

export const layerColors = { A: '#FFFFFF', B: '#42A5F5' } as const;

export const gradientStops = {
  screen: ['#170507', '#0A0A0A', '#0A0A0A'],
  timeplane: ['#160A24', '#0B1226', '#0A0A12'],
  runButton: ['#FF2D55', '#A50E2D'],
} as const;

export const opacities = {
  wash: 0.05,
  hairline: 0.09,
  tint: 0.14,
  selected: 0.22,
  disabled: 0.38,
  glow: 0.45,
  backdrop: 0.68,
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_700Bold',
} as const;

export const textStyles = {
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  option: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  hint: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  section: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.7 },
  rail: { fontFamily: fontFamilies.bold, fontSize: 10, lineHeight: 13, letterSpacing: 0.3 },
  valueHuge: { fontFamily: fontFamilies.mono, fontSize: 40, lineHeight: 48 },
  valueLarge: { fontFamily: fontFamilies.mono, fontSize: 26, lineHeight: 32 },
  valueMedium: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 20 },
  value: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 17 },
  valueSmall: { fontFamily: fontFamilies.mono, fontSize: 11, lineHeight: 14 },
} as const;

export const MAX_FONT_SCALE = 1.3;

/** In points. `ms` is the step between `sm` and `md`; `grid` separates the cells of a grid. */
export const space = {
  xxs: 2,
  xs: 4,
  grid: 6,
  sm: 8,
  ms: 12,
  section: 14,
  md: 16,
  lg: 24,
  xl: 32,
} as const;

export const radii = { chip: 8, card: 12, miniature: 16, surface: 24, round: 999 } as const;

export const sizes = {
  border: 1,
  track: 4,
  dot: 8,
  thumb: 24,
  compactTouchTarget: 36,
  touchTarget: 44,
  button: 48,
  thumbnail: 54,
  row: 62,
  image: 72,
} as const;

export const iconSizes = { xs: 12, sm: 18, md: 22, lg: 30, xl: 38 } as const;

export const badgeSizes = { sm: 22, md: 26, lg: 34, xl: 38 } as const;

export const motion = {
  pressScale: 0.96,
  pressSpring: { duration: 220, dampingRatio: 0.6 },
  selectionFadeMs: 150,
  viewFadeMs: 200,
} as const;
