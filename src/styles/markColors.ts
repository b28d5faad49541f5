import type { ThemeName } from './colors';
import { SCENE_COLORS, SKY_DETAIL_COLOR } from './vesselColors';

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

/** A mast and a guard rail, which contrast with each theme's daylight sky. */
export const DECK_FITTING_COLORS: Record<ThemeName, string> = {
  light: PAINT_COLORS.steel,
  dark: '#55688A',
  night: '#2E292C',
};

export const FLASH_COLORS = {
  white: '#FFFFFF',
  red: '#FF3B30',
  green: '#19E37D',
  yellow: '#FFD60A',
  blue: '#3D8BFF',
};

type BackdropColors = Record<
  'zenith' | 'horizon' | 'skyDetail' | 'farSea' | 'nearSea' | 'ripple',
  string
>;

/** Daylight is dimmed in the dark themes, but only so far that black paint stays visible. */
export const DAY_BACKDROP_COLORS: Record<ThemeName, BackdropColors> = {
  light: { ...SCENE_COLORS.day, skyDetail: SKY_DETAIL_COLOR },
  dark: {
    zenith: '#6F96C2',
    horizon: '#A9C0D8',
    skyDetail: '#D3DFEC',
    farSea: '#4580B5',
    nearSea: '#2A5C8F',
    ripple: '#7AA6CE',
  },
  night: {
    zenith: '#544A4C',
    horizon: '#625658',
    skyDetail: '#6E6163',
    farSea: '#4A4043',
    nearSea: '#332B2E',
    ripple: '#625658',
  },
};

export const NIGHT_BACKDROP_COLORS: BackdropColors = {
  ...SCENE_COLORS.night,
  skyDetail: SKY_DETAIL_COLOR,
};
