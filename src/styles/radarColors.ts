import type { ThemeName } from './colors';

const standardColors = {
  backdropTop: '#16294A',
  backdropBottom: '#080E1C',
  scope: '#0B3556',
  ring: '#4F7FA6',
  scale: '#A9BCD3',
  sweep: '#5CE1F0',
  ownShip: '#FFFFFF',
  normal: '#5CE1F0',
  danger: '#FF7043',
  stale: '#94A3B8',
};

const nightVisionColors: typeof standardColors = {
  backdropTop: '#160504',
  backdropBottom: '#060101',
  scope: '#2A0806',
  ring: '#84231B',
  scale: '#E5483B',
  sweep: '#B5362B',
  ownShip: '#FF5A4D',
  normal: '#E5483B',
  danger: '#FF7A6B',
  stale: '#B5362B',
};

/** A scope is dark in every theme. */
export const RADAR_COLORS: Record<ThemeName, typeof standardColors> = {
  light: standardColors,
  dark: standardColors,
  night: nightVisionColors,
};
