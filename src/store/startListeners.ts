import type { Services } from '../services/Services';
import { startChallengeListeners } from './challenge/challengeListeners';
import type { AppStore } from './createAppStore';
import { startFeedListeners } from './feeds/feedListeners';

const LISTENER_STARTERS: ((store: AppStore, services: Services) => void)[] = [
  startChallengeListeners,
  startFeedListeners,
];

/** Starts the work that outlasts any screen. */
export function startListeners(store: AppStore, services: Services): void {
  for (const startListener of LISTENER_STARTERS) startListener(store, services);
}
