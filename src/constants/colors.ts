const lightColors = {
  background: '#F6F3F4',
  sheet: '#F6F3F4',
  surface: '#FFFFFF',
  surfaceInset: '#EBE7E9',
  /** A control's thumb on surfaceInset. */
  surfaceRaised: '#FFFFFF',
  text: '#141214',
  textMuted: '#67636A',
  separator: '#DDD8DB',
  accentText: '#B8261C',
  accentFill: '#D03126',
  accentTint: 'rgba(208, 49, 38, 0.1)',
  /** Text and icons on accentFill, successFill and scrim. */
  onFill: '#FFFFFF',
  successText: '#176B35',
  successFill: '#1B7A3D',
  successTint: 'rgba(27, 122, 61, 0.1)',
  infoText: '#1A56AD',
  infoTint: 'rgba(26, 86, 173, 0.1)',
  warningText: '#7A4B00',
  warningTint: 'rgba(240, 170, 40, 0.24)',
  /** Backing for text on artwork. */
  scrim: 'rgba(11, 9, 10, 0.72)',
  shadow: 'rgba(20, 18, 20, 0.12)',
  /** Translucent, so that it also suits the player's gradient. */
  skeleton: 'rgba(20, 18, 20, 0.08)',
  tone1: '#C62828',
  tone2: '#1B7A3D',
  tone3: '#1A56AD',
  tone4: '#7B3FB5',
  tone5: '#67636A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#0B090A',
  sheet: '#141113',
  surface: '#1E1B1D',
  surfaceInset: '#2D292C',
  surfaceRaised: '#4A4549',
  text: '#FFFFFF',
  textMuted: '#A5A0A7',
  separator: '#3A3639',
  accentText: '#FF7A6B',
  accentFill: '#D03126',
  accentTint: 'rgba(255, 122, 107, 0.14)',
  onFill: '#FFFFFF',
  successText: '#5FD38D',
  successFill: '#1B7A3D',
  successTint: 'rgba(95, 211, 141, 0.14)',
  infoText: '#7FB2FF',
  infoTint: 'rgba(127, 178, 255, 0.14)',
  warningText: '#F5C563',
  warningTint: 'rgba(245, 197, 99, 0.18)',
  scrim: 'rgba(11, 9, 10, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  skeleton: 'rgba(255, 255, 255, 0.12)',
  tone1: '#FF8A80',
  tone2: '#5FD38D',
  tone3: '#7FB2FF',
  tone4: '#C9A0F5',
  tone5: '#A5A0A7',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
