import { SoundDetailScreen } from '../../screens/study/SoundDetail/SoundDetailScreen';
import { SoundListScreen } from '../../screens/study/SoundList/SoundListScreen';
import type { ScreenTable } from '../screenTable';

export const soundScreens = {
  SoundList: { getComponent: () => SoundListScreen },
  SoundDetail: { getComponent: () => SoundDetailScreen },
} satisfies ScreenTable;
