import { JammingMapScreen } from '../../screens/tools/JammingMap/JammingMapScreen';
import type { ScreenTable } from '../screenTable';

export const jammingScreens = {
  JammingMap: { getComponent: () => JammingMapScreen },
} satisfies ScreenTable;
