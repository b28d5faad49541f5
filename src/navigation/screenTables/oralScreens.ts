import { OralHomeScreen } from '../../screens/trainers/OralHome/OralHomeScreen';
import { OralSessionScreen } from '../../screens/trainers/OralSession/OralSessionScreen';
import type { ScreenTable } from '../screenTable';

export const oralScreens = {
  OralHome: { getComponent: () => OralHomeScreen },
  OralSession: { getComponent: () => OralSessionScreen, isFullScreen: true },
} satisfies ScreenTable;
