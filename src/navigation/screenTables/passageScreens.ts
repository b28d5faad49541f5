import { PassageEditorScreen } from '../../screens/tools/passages/PassageEditor/PassageEditorScreen';
import { PassageListScreen } from '../../screens/tools/passages/PassageList/PassageListScreen';
import { PassageMapScreen } from '../../screens/tools/passages/PassageMap/PassageMapScreen';
import type { ScreenTable } from '../screenTable';

export const passageScreens = {
  PassageList: { getComponent: () => PassageListScreen },
  PassageEditor: { getComponent: () => PassageEditorScreen },
  PassageMap: { getComponent: () => PassageMapScreen, isFullScreen: true },
} satisfies ScreenTable;
