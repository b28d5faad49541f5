import { AnchorWatchScreen } from '../../screens/tools/AnchorWatch/AnchorWatchScreen';
import type { ScreenTable } from '../screenTable';

export const anchorScreens = {
  AnchorWatch: { getComponent: () => AnchorWatchScreen },
} satisfies ScreenTable;
