import type { ThemeName } from './colors';

/** A body keeps its index in these from the sky to the list to its line of position. */
export const SIGHT_COLORS: Record<ThemeName, string[]> = {
  light: ['#9C5D00', '#00786C', '#7444C8', '#1565C0', '#BE2470', '#4B7512'],
  dark: ['#FFC45C', '#5CE0CE', '#CDB0FF', '#7CC4FF', '#FF9CC6', '#B5E06A'],
  night: ['#FF8A7A', '#E5483B', '#FF5A4D'],
};
