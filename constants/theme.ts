export const LIGHT_COLORS = {
  background: '#F7F7F8',
  surface: '#FFFFFF',
  /** Tracks, neutral discs and disabled controls. */
  surfaceMuted: '#EEF0F3',
  border: '#E8EBF0',
  /** The boundary of an unselected option. */
  outline: '#8090AF',
  text: '#1F2937',
  textSecondary: '#666D7A',
  primary: '#157F52',
  onPrimary: '#FFFFFF',
  primaryTint: '#EAF7F0',
  /** For bars and the camera overlay, never for text. */
  accent: '#20BE7B',
  danger: '#DF1313',
  onDanger: '#FFFFFF',
  high: '#177A4E',
  highTint: '#D8F3E7',
  middle: '#905E0B',
  middleTint: '#F5E8B8',
  low: '#C0202F',
  lowTint: '#F9D7D9',
  scrim: 'rgba(17, 24, 39, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#111815',
  surface: '#1F2B26',
  surfaceMuted: '#2A3832',
  border: '#34483F',
  outline: '#6F877B',
  text: '#E7F1EB',
  textSecondary: '#9DB1A6',
  primary: '#20BE7B',
  onPrimary: '#111827',
  primaryTint: '#2A3A33',
  accent: '#20BE7B',
  danger: '#F15D5D',
  onDanger: '#111827',
  high: '#6FDDAA',
  highTint: '#17402F',
  middle: '#F0C866',
  middleTint: '#453915',
  low: '#FF9EA3',
  lowTint: '#4D2226',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A foreground with the background that it is readable on. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'high', background: 'highTint' },
  warning: { foreground: 'middle', background: 'middleTint' },
  danger: { foreground: 'low', background: 'lowTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

// Each weight is its own family, because Android does not select a loaded font by fontWeight.
export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  metadataStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
} as const;

export const SPACING = { small: 8, medium: 12, card: 16, gutter: 20 } as const;
export const RADIUS = { control: 16, card: 18, dialog: 28, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Caps text scaling inside shapes of a fixed size, such as discs and the tab bar. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.25;
