import type { PaletteKey } from '@/domain/types';

export type ThemeName = 'light' | 'dark' | 'black';

export interface SurfaceColors {
  background: string;
  card: string;
  controlBackground: string;
  separator: string;
  text: string;
  textSecondary: string;
  controlBorder: string;
  danger: string;
  warning: string;
  inverse: string;
  onInverse: string;
  /** Text and icons on `danger` and on the `main` color of an accent. */
  onColor: string;
  dangerTint: string;
}

export interface AccentColors {
  main: string;
  tint: string;
  onTint: string;
}

export type Palette = Record<PaletteKey, AccentColors>;

export const SURFACES: Record<ThemeName, SurfaceColors> = {
  light: {
    background: '#EFF2F1',
    card: '#FFFFFF',
    controlBackground: '#E2E8E6',
    separator: '#E3E8E6',
    text: '#121B1A',
    textSecondary: '#51605D',
    controlBorder: '#768481',
    danger: '#BC2518',
    warning: '#8F4C00',
    inverse: '#121B1A',
    onInverse: '#FFFFFF',
    onColor: '#FFFFFF',
    dangerTint: '#FAE6E4',
  },
  dark: {
    background: '#101615',
    card: '#1B2322',
    controlBackground: '#2A3533',
    separator: '#2B3634',
    text: '#F1F5F3',
    textSecondary: '#A5B3B0',
    controlBorder: '#7F8E8B',
    danger: '#FF8577',
    warning: '#F5B84B',
    inverse: '#F1F5F3',
    onInverse: '#121B1A',
    onColor: '#0B1211',
    dangerTint: '#3B2A28',
  },
  black: {
    background: '#000000',
    card: '#111615',
    controlBackground: '#222B29',
    separator: '#232C2A',
    text: '#F1F5F3',
    textSecondary: '#A5B3B0',
    controlBorder: '#7F8E8B',
    danger: '#FF8577',
    warning: '#F5B84B',
    inverse: '#F1F5F3',
    onInverse: '#121B1A',
    onColor: '#0B1211',
    dangerTint: '#33201D',
  },
};

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    teal: { main: '#0A7569', tint: '#CFEEE7', onTint: '#064A43' },
    blue: { main: '#2A5CD3', tint: '#DAE5FD', onTint: '#193A86' },
    violet: { main: '#7048D6', tint: '#E7DEFC', onTint: '#43278A' },
    rose: { main: '#C02960', tint: '#FCDCE7', onTint: '#7D1740' },
    amber: { main: '#9C5900', tint: '#FCE8C2', onTint: '#633800' },
    green: { main: '#3A7518', tint: '#DDF0CC', onTint: '#244B0E' },
  },
  dark: {
    teal: { main: '#4FD6C2', tint: '#10352F', onTint: '#A5EEE2' },
    blue: { main: '#8AAEFF', tint: '#182A52', onTint: '#C3D5FF' },
    violet: { main: '#B79CFF', tint: '#2B2150', onTint: '#D9CAFF' },
    rose: { main: '#FF8DB3', tint: '#431A2A', onTint: '#FFC2D6' },
    amber: { main: '#F5B84B', tint: '#3B2A0C', onTint: '#FFDB99' },
    green: { main: '#96D66B', tint: '#20350F', onTint: '#C5ECA9' },
  },
};
