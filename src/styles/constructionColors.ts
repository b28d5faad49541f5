import { COLORS_BY_THEME, type ThemeName } from './colors';
import { RADAR_COLORS } from './radarColors';

const GROUND_COLORS = {
  light: {
    paper: '#F3F9FD',
    sky: '#FFF8EC',
    zenith: '#CFE6FA',
    land: '#F5E6B8',
    coast: '#A8935A',
    sea: '#C4E0F4',
    grid: '#CBD9E6',
    secondary: '#00797F',
    magenta: '#B85FAE',
    sun: '#FFC247',
  },
  dark: {
    paper: '#101F36',
    sky: '#16294A',
    zenith: '#0B1526',
    land: '#3D3A2A',
    coast: '#7A7049',
    sea: '#1B3F66',
    grid: '#2B4261',
    secondary: '#4DD9C8',
    magenta: '#C987C2',
    sun: '#FFC247',
  },
  night: {
    paper: '#060101',
    sky: '#000000',
    zenith: '#000000',
    land: '#240705',
    coast: '#84231B',
    sea: '#160504',
    grid: '#45100C',
    secondary: '#E5483B',
    magenta: '#84231B',
    sun: '#B5362B',
  },
};

function createChartColors(themeName: ThemeName) {
  const { text, muted, primary, warning, danger } = COLORS_BY_THEME[themeName];
  return {
    ...GROUND_COLORS[themeName],
    ink: text,
    guide: muted,
    primary,
    accent: warning,
    error: danger,
  };
}

export type ConstructionColors = ReturnType<typeof createChartColors>;

/** The pictures of navigation problems. */
export const CHART_COLORS: Record<ThemeName, ConstructionColors> = {
  light: createChartColors('light'),
  dark: createChartColors('dark'),
  night: createChartColors('night'),
};

function createScopeColors(
  themeName: 'dark' | 'night',
  secondary: string,
  accent: string,
): ConstructionColors {
  const { backdropBottom, ring, scale, ownShip, normal } = RADAR_COLORS[themeName];
  return {
    ...CHART_COLORS[themeName],
    paper: backdropBottom,
    grid: ring,
    guide: scale,
    ink: ownShip,
    primary: normal,
    secondary,
    accent,
  };
}

const standardScopeColors = createScopeColors('dark', '#7BE495', '#FFD54F');

/** A radar plot: `primary` is relative motion, `secondary` the other ship, `accent` the alteration. */
export const SCOPE_COLORS: Record<ThemeName, ConstructionColors> = {
  light: standardScopeColors,
  dark: standardScopeColors,
  night: createScopeColors('night', '#E5483B', '#FF7A6B'),
};
