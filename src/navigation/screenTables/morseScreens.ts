import { MorseTrainerScreen } from '../../screens/tools/MorseTrainer/MorseTrainerScreen';
import type { ScreenTable } from '../screenTable';

export const morseScreens = {
  MorseTrainer: { getComponent: () => MorseTrainerScreen, isFullScreen: true },
} satisfies ScreenTable;
