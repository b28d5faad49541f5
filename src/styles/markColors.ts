import type { ThemeName } from './colors';

/** The colours of marks, flags and distress signals by day, the same in every theme. */
export const PAINT_COLORS = {
  red: '#DA2A2E',
  orange: '#FF7A1A',
  yellow: '#FFD21A',
  green: '#129A50',
  blue: '#1440A0',
  black: '#15181D',
  white: '#FFFFFF',
  hull: '#33435F',
  steel: '#8496B0',
};

export const FLASH_COLORS = {
  white: '#FFFFFF',
  red: '#FF3B30',
  green: '#19E37D',
  yellow: '#FFD60A',
  blue: '#3D8BFF',
};

export interface BackdropColors {
  skyTop: string;
  skyBottom: string;
  swell: string;
  sea: string;
}

/** Daylight is dimmed in the dark themes, but only so far that black paint stays visible. */
export const DAY_BACKDROP_COLORS: Record<ThemeName, BackdropColors> = {
  light: { skyTop: '#C9E4FA', skyBottom: '#EAF5FE', swell: '#63B3EE', sea: '#3A9AE3' },
  dark: { skyTop: '#7C9CC0', skyBottom: '#A3BAD3', swell: '#3F77AD', sea: '#2A5C8F' },
  night: { skyTop: '#544A4C', skyBottom: '#625658', swell: '#332B2E', sea: '#221B1E' },
};

export const NIGHT_BACKDROP_COLORS: BackdropColors = {
  skyTop: '#050914',
  skyBottom: '#182646',
  swell: '#0B1427',
  sea: '#050A15',
};
