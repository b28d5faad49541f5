import { RadarPlottingScreen } from '../../screens/trainers/RadarPlotting/RadarPlottingScreen';
import type { ScreenTable } from '../screenTable';

export const plottingScreens = {
  RadarPlotting: { getComponent: () => RadarPlottingScreen, isFullScreen: true },
} satisfies ScreenTable;
