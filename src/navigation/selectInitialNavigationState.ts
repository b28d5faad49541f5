import type { InitialState } from '@react-navigation/native';
import { selectIsWatchArmed } from '../store/anchor/anchorSelectors';
import { selectIsInChallenge } from '../store/challenge/challengeSelectors';
import type { RootState } from '../store/rootReducer';

type RouteName = keyof ReactNavigation.RootParamList;

function createTabState(tabName: RouteName, routeNames: RouteName[]): InitialState {
  return { routes: [{ name: tabName, state: { routes: routeNames.map(name => ({ name })) } }] };
}

const MAN_OVERBOARD_STATE = createTabState('ToolsTab', ['ToolsHome', 'ManOverboard']);
const ANCHOR_WATCH_STATE = createTabState('ToolsTab', ['ToolsHome', 'AnchorWatch']);
const CHALLENGE_STATE = createTabState('QuizTab', ['QuizHome', 'ChallengeHome']);

/** A restarted app opens on whatever was still running. */
export function selectInitialNavigationState(state: RootState): InitialState | undefined {
  if (state.manOverboard.incident) return MAN_OVERBOARD_STATE;
  if (selectIsWatchArmed(state)) return ANCHOR_WATCH_STATE;
  return selectIsInChallenge(state) ? CHALLENGE_STATE : undefined;
}
