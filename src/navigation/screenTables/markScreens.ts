import { BuoyDetailScreen } from '../../screens/study/BuoyDetail/BuoyDetailScreen';
import { BuoyListScreen } from '../../screens/study/BuoyList/BuoyListScreen';
import { DistressSignalsScreen } from '../../screens/study/DistressSignals/DistressSignalsScreen';
import { FlagDetailScreen } from '../../screens/study/FlagDetail/FlagDetailScreen';
import { FlagListScreen } from '../../screens/study/FlagList/FlagListScreen';
import type { ScreenTable } from '../screenTable';

export const markScreens = {
  BuoyList: { getComponent: () => BuoyListScreen },
  BuoyDetail: { getComponent: () => BuoyDetailScreen },
  FlagList: { getComponent: () => FlagListScreen },
  FlagDetail: { getComponent: () => FlagDetailScreen },
  DistressSignals: { getComponent: () => DistressSignalsScreen },
} satisfies ScreenTable;
