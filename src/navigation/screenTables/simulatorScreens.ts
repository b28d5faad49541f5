import { EncounterBridgeScreen } from '../../screens/trainers/simulator/EncounterBridge/EncounterBridgeScreen';
import { EncounterBriefingScreen } from '../../screens/trainers/simulator/EncounterBriefing/EncounterBriefingScreen';
import { EncounterDebriefScreen } from '../../screens/trainers/simulator/EncounterDebrief/EncounterDebriefScreen';
import { EncounterListScreen } from '../../screens/trainers/simulator/EncounterList/EncounterListScreen';
import type { ScreenTable } from '../screenTable';

export const simulatorScreens = {
  EncounterList: { getComponent: () => EncounterListScreen },
  EncounterBriefing: { getComponent: () => EncounterBriefingScreen, isFullScreen: true },
  EncounterBridge: { getComponent: () => EncounterBridgeScreen, isFullScreen: true },
  EncounterDebrief: { getComponent: () => EncounterDebriefScreen, isFullScreen: true },
} satisfies ScreenTable;
