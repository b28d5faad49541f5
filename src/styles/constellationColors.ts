import type { Constellation } from '../domain/satellites/satellite';
import { COLORS_BY_THEME, type ThemeName } from './colors';

const CONSTELLATION_COLORS: Record<Constellation, string> = {
  gps: '#5CE1F0',
  glonass: '#FF8FA3',
  galileo: '#8CE99A',
  beidou: '#FFD45E',
  qzss: '#C3A6FF',
  navic: '#FFA96B',
  sbas: '#CBD5E1',
  unknown: '#CBD5E1',
};

/** For a dark ground. At night, only shapes and labels tell the constellations apart. */
export function getConstellationColor(constellation: Constellation, themeName: ThemeName): string {
  return themeName === 'night' ? COLORS_BY_THEME.night.text : CONSTELLATION_COLORS[constellation];
}
