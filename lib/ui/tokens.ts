const light = {
  page: '#F2F8F6',
  card: '#FFFFFF',
  /** Tracks, and the fill of something pressed. */
  sunken: '#E4F0ED',
  divider: '#D8E7E3',
  outline: '#6B8A84',
  ink: '#17211F',
  inkMuted: '#53645F',
  accent: '#1F7A68',
  onAccent: '#FFFFFF',
  accentInk: '#14584B',
  accentWash: '#DCF0EB',
  goodInk: '#1A6638',
  goodWash: '#E0F4E6',
  warnInk: '#7A4400',
  warnWash: '#FFEFD6',
  alertInk: '#A8172F',
  alertWash: '#FCE7E8',
  flash: '#17211F',
  onFlash: '#F2F8F6',
  flashAction: '#8FE0CD',
  scrim: 'rgba(12, 24, 21, 0.5)',

  veryLow: '#630A20',
  low: '#B80F35',
  inRange: '#4BAE7B',
  high: '#F6BD4F',
  veryHigh: '#CF570C',
  noData: '#DDE3E1',
  markOnDark: '#FFFFFF',

  target: '#E3F5E3',
  targetOnTrack: '#BBDFC8',
  barInRange: '#2A9560',
  barHigh: '#DD9410',
  lowLine: '#B80F35',
  highLine: '#A85600',
  bandOuter: '#D2E5E4',
  bandInner: '#A5CDC4',
  weekendBar: '#579C8D',
  sun: '#B26E0B',
  cloud: '#566B7A',
  storm: '#4B4A86',
  sunSky: '#FFF3D6',
  cloudSky: '#E3EAF0',
  stormSky: '#DFDDF1',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0E1614',
  card: '#1A2623',
  sunken: '#273733',
  divider: '#2E3F3B',
  outline: '#76948E',
  ink: '#EDF5F2',
  inkMuted: '#A7B9B4',
  accent: '#63CBB4',
  onAccent: '#08231D',
  accentInk: '#8FE0CD',
  accentWash: '#183C35',
  goodInk: '#97E0B1',
  goodWash: '#183825',
  warnInk: '#F8CD85',
  warnWash: '#3F2F12',
  alertInk: '#FFABB4',
  alertWash: '#451C23',
  flash: '#EDF5F2',
  onFlash: '#17211F',
  flashAction: '#14584B',
  scrim: 'rgba(0, 0, 0, 0.65)',
  veryLow: '#FFC2CC',
  low: '#D8274D',
  noData: '#33413E',
  target: '#1B3325',
  targetOnTrack: '#315E45',
  barInRange: '#63D39A',
  barHigh: '#F6BD4F',
  lowLine: '#FF8497',
  highLine: '#F6BD4F',
  bandOuter: '#2A4544',
  bandInner: '#35655B',
  weekendBar: '#3C8A79',
  sun: '#F6BD4F',
  cloud: '#AABFCE',
  storm: '#B9B6F5',
  sunSky: '#3A3218',
  cloudSky: '#28353F',
  stormSky: '#302E4D',
};

export const PALETTES = {
  light,
  dark,
  /** For the larger-text setting, which also does away with faint text. */
  lightStrong: { ...light, ink: '#0A100F', inkMuted: '#2C3835', accent: '#17604F' },
  darkStrong: { ...dark, ink: '#FFFFFF', inkMuted: '#D5E2DE' },
} satisfies Record<string, Palette>;

export const GAP = { none: 0, hair: 2, tight: 4, snug: 6, small: 8, medium: 12, large: 16, wide: 24 };

export const CORNER = { field: 16, tile: 18, card: 24, round: 999 };

export const CONTROL_HEIGHT = 56;

/** The least that anything tappable measures. */
export const MIN_TARGET = 48;

export const CARD_SHADOW = '0 4px 14px rgba(18, 60, 52, 0.08)';

export const TYPEFACE = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };

/** Size and line height. Nothing is set smaller than `small`. */
export const TYPE_SCALE = {
  small: [14, 20],
  body: [17, 24],
  lead: [20, 26],
  title: [30, 36],
  figure: [36, 42],
  giant: [64, 70],
} as const;

export type TextSize = keyof typeof TYPE_SCALE;

export const LARGER_TEXT_SCALE = 1.25;
export const MAX_TEXT_SCALE = 1.6;

/** The browser preview is no wider than a large phone. */
export const PREVIEW_WIDTH = 430;
