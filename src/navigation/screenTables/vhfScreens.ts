import { VhfDirectoryScreen } from '../../screens/tools/VhfDirectory/VhfDirectoryScreen';
import type { ScreenTable } from '../screenTable';

export const vhfScreens = {
  VhfDirectory: { getComponent: () => VhfDirectoryScreen },
} satisfies ScreenTable;
