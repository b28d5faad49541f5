import type { ThemeName } from './colors';
import { RADAR_COLORS } from './radarColors';

function createPlotColors(themeName: ThemeName, alteration: string) {
  const { normal, ownShip, danger } = RADAR_COLORS[themeName];
  return { relative: normal, ownShip, target: danger, alteration };
}

export type PlotColors = ReturnType<typeof createPlotColors>;

/** The lines of a plot, on the dark scope. */
export const PLOT_COLORS: Record<ThemeName, PlotColors> = {
  light: createPlotColors('light', '#FFD54F'),
  dark: createPlotColors('dark', '#FFD54F'),
  night: createPlotColors('night', '#FF7A6B'),
};
