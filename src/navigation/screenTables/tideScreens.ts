import { TideScreen } from '../../screens/tools/Tide/TideScreen';
import { TidePortsScreen } from '../../screens/tools/TidePorts/TidePortsScreen';
import type { ScreenTable } from '../screenTable';

export const tideScreens = {
  TidePorts: { getComponent: () => TidePortsScreen },
  Tide: { getComponent: () => TideScreen },
} satisfies ScreenTable;
