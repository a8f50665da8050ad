export type ThemePreference = 'system' | 'light' | 'dark';

/** success: work. info: paid absence. warning: unpaid, pending, offline. danger: failure. */
export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger';

export interface ThemeColors {
  isDark: boolean;
  background: string;
  surface: string;
  raisedSurface: string;
  border: string;
  text: string;
  primary: string;
  onPrimary: string;
  switchThumb: string;
  ripple: string;
  scrim: string;
  /** Text and icons. `neutral` is the secondary text. */
  toneText: Record<Tone, string>;
  /** Bars, stripes and dots. */
  toneFill: Record<Tone, string>;
  /** Backgrounds on which `toneText` keeps a contrast of 4.5:1. */
  toneTint: Record<Tone, string>;
}

const sharedColors = {
  primary: '#62C268',
  onPrimary: '#06210A',
  switchThumb: '#FFFFFF',
  ripple: '#8B8B8B40',
  toneFill: {
    neutral: '#8B8B8B',
    success: '#62C268',
    info: '#4A9DF8',
    warning: '#FF9800',
    danger: '#E53131',
  },
};

export const darkColors: ThemeColors = {
  ...sharedColors,
  isDark: true,
  background: '#000000',
  surface: '#1C1C1C',
  raisedSurface: '#272727',
  border: '#363636',
  text: '#FFFFFF',
  scrim: '#000000B3',
  toneText: {
    neutral: '#A6A6A6',
    success: '#62C268',
    info: '#6CB4FF',
    warning: '#FFB340',
    danger: '#FF6B6B',
  },
  toneTint: {
    neutral: '#303030',
    success: '#233524',
    info: '#243140',
    warning: '#3C301E',
    danger: '#3A2020',
  },
};

export const lightColors: ThemeColors = {
  ...sharedColors,
  isDark: false,
  background: '#FFFFFF',
  surface: '#F6F6F6',
  raisedSurface: '#EDEDED',
  border: '#E0E0E0',
  text: '#000000',
  scrim: '#00000066',
  toneText: {
    neutral: '#5F5F5F',
    success: '#1B7526',
    info: '#1660B8',
    warning: '#8F5200',
    danger: '#C62323',
  },
  toneTint: {
    neutral: '#E6E6E6',
    success: '#DCEBDD',
    info: '#DCE7F4',
    warning: '#F3E6D3',
    danger: '#F8E3E3',
  },
};

/** A dark sheet is lighter than the screen, because a scrim cannot darken black. */
export const darkSheetColors: ThemeColors = {
  ...darkColors,
  background: '#141414',
  surface: '#242424',
  raisedSurface: '#2E2E2E',
  border: '#3C3C3C',
};
