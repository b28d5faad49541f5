import type { Services } from '../services/Services';
import { startAnchorListeners } from './anchor/anchorListeners';
import { startChallengeListeners } from './challenge/challengeListeners';
import { startClockListeners } from './clock/clockListeners';
import type { AppStore } from './createAppStore';
import { startFeedListeners } from './feeds/feedListeners';
import { startManOverboardListeners } from './manOverboard/manOverboardListeners';
import { startRouteRequestListeners } from './navigation/routeRequestListeners';
import { startPassageListeners } from './passages/passageListeners';
import { startPlanListeners } from './plan/planListeners';
import { startReminderListeners } from './plan/reminderListeners';
import { startPositionListeners } from './position/positionListeners';
import { startShipDataListeners } from './shipData/shipDataListeners';
import { startDailyForecastListeners } from './weather/dailyForecastListeners';

const LISTENER_STARTERS: ((store: AppStore, services: Services) => void)[] = [
  startAnchorListeners,
  startChallengeListeners,
  startClockListeners,
  startDailyForecastListeners,
  startFeedListeners,
  startManOverboardListeners,
  startPassageListeners,
  startPlanListeners,
  startPositionListeners,
  startReminderListeners,
  startRouteRequestListeners,
  startShipDataListeners,
];

/** Starts the work that outlasts any screen. */
export function startListeners(store: AppStore, services: Services): void {
  for (const startListener of LISTENER_STARTERS) startListener(store, services);
}
