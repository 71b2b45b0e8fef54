import type { LoomStatus } from '@weftwatch/domain/contracts/looms';

export const palette = {
  primary: '#134686',
  onPrimary: '#FFFFFF',
  link: '#0060FE',
  tint: '#EAF5FF',
  tintStrong: '#DBE7F6',
  page: '#F2F5F8',
  surface: '#FFFFFF',
  tabBar: '#F9F9FA',
  track: '#E4E8EE',
  divider: '#E4E8EE',
  outline: '#C5CCD6',
  text: '#171B24',
  muted: '#5F6472',
  destructive: '#C50F1F',
  scrim: '#000000',
  hairline: 'rgba(19, 41, 75, 0.08)',
  pressed: 'rgba(19, 70, 134, 0.14)',
  pressedOnDark: 'rgba(255, 255, 255, 0.24)',
  clear: 'transparent',
};

/** `edge` is for strokes and charts. `text` reaches 5.5:1 on `tint`. */
export interface Tone {
  edge: string;
  tint: string;
  text: string;
}

export const tones = {
  info: { edge: palette.primary, tint: palette.tint, text: palette.primary },
  success: { edge: '#11AC59', tint: '#E3F6EB', text: '#0B7038' },
  warning: { edge: '#FF9800', tint: '#FFF0D6', text: '#8A4B00' },
  error: { edge: '#FB4F57', tint: '#FFE3E4', text: '#B00D1C' },
  neutral: { edge: '#9CA3AF', tint: '#E6E8EC', text: '#555B66' },
} satisfies Record<string, Tone>;
export type ToneName = keyof typeof tones;

export const statusTones: Record<LoomStatus, Tone> = {
  running: tones.success,
  stopped: tones.warning,
  breakdown: tones.error,
  idle: tones.neutral,
  offline: { edge: '#444262', tint: '#E7E4F7', text: '#444262' },
};

/** Each weight is a family of its own, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
};

/** Words get lines of 1.5, which the vowel signs of Devanagari and Gujarati need. */
export const typeScale = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  smallStrong: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  title: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 30 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
  figureLarge: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 44 },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { bar: 3, tag: 5, small: 8, card: 12, group: 16, sheet: 24, round: 999 };

export const sizes = {
  touch: 44,
  button: 56,
  glove: 64,
  input: 50,
  segments: 40,
  tag: 24,
  row: 56,
  header: 60,
  tabBar: 56,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHuge: 32,
  iconBox: 32,
  emblem: 72,
  border: 1,
  borderStrong: 2,
  statusEdge: 6,
  bar: 8,
  band: 32,
  swatch: 10,
  plot: 144,
  axis: 24,
  calendar: 432,
  shortScreen: 760,
  handleWidth: 32,
  handleHeight: 4,
};

export const widths = {
  pickerCell: 96,
  choice: 140,
  tile: 156,
  cell: 54,
  boardCell: 68,
  largeCell: 96,
  boardSide: 280,
  loomCard: 320,
  column: 340,
  message: 360,
  sheet: 560,
  narrow: 560,
  tablet: 600,
  wide: 1080,
};

export const opacities = { scrim: 0.4, dimmed: 0.35, disabled: 0.5 };

export const shadows = {
  card: '0 1px 3px rgba(19, 41, 75, 0.08)',
  floating: '0 6px 20px rgba(19, 41, 75, 0.2)',
};

/** Text follows the system's size up to these multiples. Bars stop sooner, to leave room. */
export const maxFontScales = { content: 2, bar: 1.4 };
