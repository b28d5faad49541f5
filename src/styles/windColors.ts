import { getItemAt } from '../domain/arrays';
import type { ThemeName } from './colors';
import { MAP_PALETTES, type MapPalette } from './mapColors';

export interface WindColorStop {
  speedKn: number;
  color: string;
}

export const MAX_SCALE_SPEED_KN = 64;
const STOP_SPEEDS_KN = [0, 5, 10, 15, 20, 25, 30, 35, 42, 50, MAX_SCALE_SPEED_KN];

function createScale(colors: string[]): WindColorStop[] {
  return colors.map((color, index) => ({ speedKn: getItemAt(STOP_SPEEDS_KN, index), color }));
}

const DAY_SCALE = createScale([
  '#3A3F96',
  '#2260B4',
  '#1490AA',
  '#27A67C',
  '#5DB04A',
  '#C4AC2E',
  '#E2822B',
  '#D64C3A',
  '#B02A6B',
  '#7C35A8',
  '#B79AE0',
]);
const NIGHT_SCALE = createScale([
  '#0A0101',
  '#180302',
  '#290504',
  '#350705',
  '#450907',
  '#560C09',
  '#680F0B',
  '#7A120D',
  '#8A150F',
  '#961711',
  '#A31912',
]);

export const WIND_COLOR_SCALES: Record<ThemeName, WindColorStop[]> = {
  light: DAY_SCALE,
  dark: DAY_SCALE,
  night: NIGHT_SCALE,
};

export const TRAIL_COLORS: Record<ThemeName, string> = {
  light: '#FFFFFF',
  dark: '#FFFFFF',
  night: '#D9463A',
};

/** The water is grey, which is on no scale, because it shows only where the wind is unknown. */
const DAY_PALETTE: MapPalette = {
  ...MAP_PALETTES.dark,
  water: '#454C59',
  land: '#0A12227A',
  coast: '#D5E3F2',
  label: '#FFFFFF',
};

/** The land is a translucent shade over the speed colours. */
export const WIND_MAP_PALETTES: Record<ThemeName, MapPalette> = {
  light: DAY_PALETTE,
  dark: DAY_PALETTE,
  night: { ...MAP_PALETTES.night, land: '#00000099', coast: '#E5483B' },
};
