import type { ThemeName } from './colors';

const naturalColors = {
  zenith: '#0F1D4A',
  surface: '#1769B0',
  depth: '#0A2856',
  curve: '#FFFFFF',
  labelGround: '#0C1B42',
};

const nightVisionColors: typeof naturalColors = {
  zenith: '#000000',
  surface: '#2B0806',
  depth: '#0C0202',
  curve: '#FF5A4D',
  labelGround: '#000000',
};

export const TIDE_COLORS: Record<ThemeName, typeof naturalColors> = {
  light: naturalColors,
  dark: naturalColors,
  night: nightVisionColors,
};
