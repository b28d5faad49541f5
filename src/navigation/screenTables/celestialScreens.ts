import { AlmanacScreen } from '../../screens/tools/celestial/Almanac/AlmanacScreen';
import { CompassFormScreen } from '../../screens/tools/celestial/CompassForm/CompassFormScreen';
import { CompassWorkingScreen } from '../../screens/tools/celestial/CompassWorking/CompassWorkingScreen';
import { SightFormScreen } from '../../screens/tools/celestial/SightForm/SightFormScreen';
import { SightWorkingScreen } from '../../screens/tools/celestial/SightWorking/SightWorkingScreen';
import { SunAndMoonScreen } from '../../screens/tools/celestial/SunAndMoon/SunAndMoonScreen';
import type { ScreenTable } from '../screenTable';

export const celestialScreens = {
  SunAndMoon: { getComponent: () => SunAndMoonScreen },
  Almanac: { getComponent: () => AlmanacScreen },
  SightForm: { getComponent: () => SightFormScreen },
  SightWorking: { getComponent: () => SightWorkingScreen },
  CompassForm: { getComponent: () => CompassFormScreen },
  CompassWorking: { getComponent: () => CompassWorkingScreen },
} satisfies ScreenTable;
