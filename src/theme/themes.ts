const darkColors = {
  background: '#0B0E11',
  surface: '#151A1F',
  surfaceRaised: '#1F262D',
  scaleRow: '#12171B',
  border: '#2B343D',
  textPrimary: '#F2F5F7',
  textSecondary: '#9AA7B2',
  accent: '#5FD0C9',
  onAccent: '#04211F',
  warning: '#F2B544',
  danger: '#FF7A70',
  violet: '#B39DFF',
  green: '#86DB98',
  blue: '#74ACFF',
  pink: '#F58AB8',
  thumb: '#FFFFFF',
  scrim: '#000000',
};

export type ColorName = keyof typeof darkColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F3F6F8',
    surface: '#FFFFFF',
    surfaceRaised: '#E8EEF1',
    scaleRow: '#FFFFFF',
    border: '#D2DBE1',
    textPrimary: '#10171C',
    textSecondary: '#53616C',
    accent: '#0A7772',
    onAccent: '#FFFFFF',
    warning: '#946000',
    danger: '#C2333B',
    violet: '#6A4BD6',
    green: '#1F7A3B',
    blue: '#1F64CC',
    pink: '#B83276',
    thumb: '#FFFFFF',
    scrim: '#000000',
  },
};

const TRACK_COLORS: ColorName[] = ['accent', 'violet', 'green', 'blue', 'pink'];

export function getTrackColor(colorIndex: number): ColorName {
  return TRACK_COLORS[colorIndex % TRACK_COLORS.length];
}

/** Returns `hexColor`, which has six digits, at an `opacity` from 0 to 1. */
export function addOpacity(hexColor: string, opacity: number): string {
  'worklet';
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the translucent background behind an icon or a label in `color`. */
export function getTint(theme: Theme, color: ColorName): string {
  return addOpacity(theme.colors[color], theme.isDark ? 0.15 : 0.08);
}
