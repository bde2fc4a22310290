export type ColorScheme = 'light' | 'dark';
type Gradient = readonly [string, string];

/** Text colours and the fills behind them are opaque, so that their contrast can be tested. */
export interface Palette {
  scheme: ColorScheme;
  pageGradient: Gradient;
  /** The circle at the top right of a page. */
  pageCircle: string;
  surface: string;
  /** Tracks, inactive segments and neutral chips. */
  surfaceMuted: string;
  border: string;
  divider: string;
  /** The edge of a text field and the track of a switch that is off. */
  controlOutline: string;
  /** The parts of the muscle map that a movement does not target. */
  inactiveMuscle: string;
  text: string;
  textSecondary: string;

  accent: string;
  accentGradient: Gradient;
  /** Unselected chart bars. */
  accentSoft: string;
  onAccent: string;
  accentText: string;
  accentTint: string;

  rival: string;
  rivalText: string;
  rivalTint: string;
  successText: string;
  successTint: string;
  danger: string;
  onDanger: string;
  dangerText: string;
  dangerTint: string;
  gold: string;
  goldGradient: Gradient;
  onGold: string;
  goldText: string;
  goldTint: string;

  /** The dark disc of a button, and the icon on it. */
  ink: string;
  onInk: string;

  backdrop: string;
  cardShadow: string;
  buttonShadow: string;
}

const INK = '#0B1120';

const SHARED_COLORS = {
  accent: '#F97316',
  accentGradient: ['#F97316', '#FB923C'],
  onAccent: INK,
  rival: '#00C2FF',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  gold: '#FFD166',
  goldGradient: ['#FFD166', '#F97316'],
  onGold: INK,
  ink: INK,
  onInk: '#FFFFFF',
  buttonShadow: '0px 8px 20px rgba(249, 115, 22, 0.32)',
} as const;

export const lightPalette: Palette = {
  ...SHARED_COLORS,
  scheme: 'light',
  pageGradient: ['#FFF9F5', '#FFF2E8'],
  pageCircle: '#FFEBDD',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEAE8',
  border: '#FEE5D3',
  divider: '#ECECEE',
  controlOutline: '#8A93A3',
  inactiveMuscle: '#CBD5E1',
  text: INK,
  textSecondary: '#5B6474',
  accentSoft: '#FDBA74',
  accentText: '#B43C0B',
  accentTint: '#FEE7D6',
  rivalText: '#0369A1',
  rivalTint: '#DEEEF7',
  successText: '#147638',
  successTint: '#E0F1E6',
  dangerText: '#C01F1F',
  dangerTint: '#FDE8E8',
  goldText: '#8F5706',
  goldTint: '#FBEFD5',
  backdrop: 'rgba(11, 17, 32, 0.36)',
  cardShadow: '0px 6px 16px rgba(249, 115, 22, 0.09)',
};

export const darkPalette: Palette = {
  ...SHARED_COLORS,
  scheme: 'dark',
  pageGradient: [INK, '#020617'],
  pageCircle: '#1D181F',
  surface: '#111A2E',
  surfaceMuted: '#242C3F',
  border: '#3D2B29',
  divider: '#242C3F',
  controlOutline: '#626D84',
  inactiveMuscle: '#3E4A63',
  text: '#F8FAFC',
  textSecondary: '#A3ADBF',
  accentSoft: '#A5541F',
  accentText: '#FB923C',
  accentTint: '#35221F',
  rivalText: '#00C2FF',
  rivalTint: '#0E334E',
  successText: '#4ADE80',
  successTint: '#17352F',
  dangerText: '#F87171',
  dangerTint: '#381F2B',
  goldText: '#FFD166',
  goldTint: '#353130',
  backdrop: 'rgba(2, 6, 23, 0.68)',
  cardShadow: '0px 0px 0px rgba(0, 0, 0, 0)',
};

/** The final minute: the accent is the page, and ink takes the accent's role. */
export const clutchPalette: Palette = {
  ...lightPalette,
  pageGradient: ['#FB923C', '#EE6F10'],
  pageCircle: '#FB923C',
  surface: '#F9A35C',
  surfaceMuted: '#E08F4C',
  border: '#C8661C',
  divider: '#C8661C',
  textSecondary: INK,
  accent: INK,
  accentGradient: [INK, INK],
  onAccent: '#F8FAFC',
  accentText: INK,
  accentTint: '#DC7522',
  rival: '#FFFFFF',
  rivalText: INK,
  successText: INK,
  dangerText: INK,
  goldText: INK,
  cardShadow: darkPalette.cardShadow,
  buttonShadow: darkPalette.cardShadow,
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** The name of a token that holds one colour. */
export type ColorName = Exclude<
  { [Name in keyof Palette]: Palette[Name] extends string ? Name : never }[keyof Palette],
  'scheme' | 'cardShadow' | 'buttonShadow'
>;

/** The text and tint tokens of each semantic colour, as chips and icon tiles use them. */
export const TONES = {
  accent: { text: 'accentText', tint: 'accentTint' },
  rival: { text: 'rivalText', tint: 'rivalTint' },
  success: { text: 'successText', tint: 'successTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
  gold: { text: 'goldText', tint: 'goldTint' },
  neutral: { text: 'textSecondary', tint: 'surfaceMuted' },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;
