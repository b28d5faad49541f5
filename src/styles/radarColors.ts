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
  sea: '#0E3A60',
  deepSea: '#081527',
  land: '#3F4A4B',
  coast: '#B7AB82',
  placeName: '#E8DFBE',
  callout: '#1A1420BF',
  distress: '#FF5C7A',
  cargo: '#6EE7A8',
  tanker: '#C4A1FF',
  passenger: '#6DB8FF',
  smallCraft: '#FFD966',
  service: '#5CE1F0',
  other: '#C3D0E0',
  aid: '#F5A9E1',
};

export type RadarColors = typeof standardColors;

const nightVisionColors: RadarColors = {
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
  sea: '#1E0504',
  deepSea: '#060101',
  land: '#3A0D09',
  coast: '#84231B',
  placeName: '#E5483B',
  callout: '#060101BF',
  distress: '#FF7A6B',
  cargo: '#E5483B',
  tanker: '#E5483B',
  passenger: '#E5483B',
  smallCraft: '#E5483B',
  service: '#E5483B',
  other: '#E5483B',
  aid: '#E5483B',
};

/** A scope is dark in every theme. */
export const RADAR_COLORS: Record<ThemeName, RadarColors> = {
  light: standardColors,
  dark: standardColors,
  night: nightVisionColors,
};
