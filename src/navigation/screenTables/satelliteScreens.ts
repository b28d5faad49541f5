import { SatelliteScanScreen } from '../../screens/tools/SatelliteScan/SatelliteScanScreen';
import type { ScreenTable } from '../screenTable';

export const satelliteScreens = {
  SatelliteScan: { getComponent: () => SatelliteScanScreen },
} satisfies ScreenTable;
