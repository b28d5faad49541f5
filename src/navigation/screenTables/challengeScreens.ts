import { ChallengeHomeScreen } from '../../screens/challenge/ChallengeHome/ChallengeHomeScreen';
import type { ScreenTable } from '../screenTable';

export const challengeScreens = {
  ChallengeHome: { getComponent: () => ChallengeHomeScreen, isFullScreen: true },
} satisfies ScreenTable;
