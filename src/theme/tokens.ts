import type {TextStyle} from 'react-native';

export const lightColors = {
  primary: '#1976d2',
  onPrimary: '#ffffff',
  /** The primary colour as text or an icon. */
  accent: '#1565c0',
  accentTint: '#e3f2fd',
  /** The bar of a pushed screen. */
  bar: '#1976d2',
  background: '#f5f5f5',
  card: '#ffffff',
  input: '#f5f5f5',
  text: '#212121',
  secondary: '#666666',
  divider: '#e8e8e8',
  inactive: '#8f8f8f',
  pressed: '#0000000f',
  scrim: '#00000066',
  success: '#2e7d32',
  successTint: '#e8f5e9',
  warning: '#9a5400',
  warningTint: '#fff3e0',
  error: '#c62828',
  errorTint: '#ffebee',
  /** A fill under white text, such as the Delete swipe action and the tab badge. */
  danger: '#c62828',
  incomeBar: '#43a047',
  expenseBar: '#ef6a62',
  toast: '#2c2c2c',
  toastAction: '#90caf9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  accent: '#64b5f6',
  accentTint: '#14293d',
  bar: '#1e1e1e',
  background: '#121212',
  card: '#1e1e1e',
  input: '#2c2c2c',
  text: '#ececec',
  secondary: '#a0a0a0',
  divider: '#303030',
  inactive: '#6e6e6e',
  pressed: '#ffffff14',
  scrim: '#00000099',
  success: '#81c784',
  successTint: '#1b2e1d',
  warning: '#ffb74d',
  warningTint: '#3a2a12',
  error: '#ef9a9a',
  errorTint: '#3a1e1e',
  toast: '#3a3a3a',
};

/** A colour that has a matching tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'neutral';

export function getToneColors(
  colors: Colors,
  tone: Tone,
): {color: string; backgroundColor: string} {
  return tone === 'neutral'
    ? {color: colors.secondary, backgroundColor: colors.input}
    : {color: colors[tone], backgroundColor: colors[`${tone}Tint`]};
}

export const FONT_FAMILY = 'Inter';

export const typography = {
  figure: {fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3},
  heading: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  strong: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  label: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  section: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  chip: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const sizes = {
  screenMargin: 12,
  cardPadding: 16,
  radius: 10,
  rowHeight: 60,
  touchTarget: 48,
  /** The room that a tab's list leaves below its last row for the plus button. */
  addButtonClearance: 88,
};
