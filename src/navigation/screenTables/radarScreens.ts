import { RadarScreen } from '../../screens/tools/Radar/RadarScreen';
import type { ScreenTable } from '../screenTable';

export const radarScreens = {
  Radar: { getComponent: () => RadarScreen },
} satisfies ScreenTable;
