import { LightsListScreen } from '../../screens/study/LightsList/LightsListScreen';
import { ShapeDetailScreen } from '../../screens/study/ShapeDetail/ShapeDetailScreen';
import { ShapeListScreen } from '../../screens/study/ShapeList/ShapeListScreen';
import { VesselLightsScreen } from '../../screens/study/VesselLights/VesselLightsScreen';
import type { ScreenTable } from '../screenTable';

export const lightScreens = {
  LightsList: { getComponent: () => LightsListScreen },
  VesselLights: { getComponent: () => VesselLightsScreen },
  ShapeList: { getComponent: () => ShapeListScreen },
  ShapeDetail: { getComponent: () => ShapeDetailScreen },
} satisfies ScreenTable;
