import { WindMapScreen } from '../../screens/tools/WindMap/WindMapScreen';
import type { ScreenTable } from '../screenTable';

export const windScreens = {
  WindMap: { getComponent: () => WindMapScreen },
} satisfies ScreenTable;
