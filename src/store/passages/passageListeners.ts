import type { OwnFix } from '../../domain/location/ownFix';
import {
  advanceProgress,
  correctProgress,
  transferProgress,
} from '../../domain/passages/following';
import type { Passage } from '../../domain/passages/passage';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { watchOwnFix } from '../position/readOwnFix';
import { setLegProgress } from './followedPassageSlice';
import { selectFollowedLegs, selectFollowedPassage } from './passageSelectors';

/** Advances the followed passage's legs on whichever screen is open. */
export function startPassageListeners(store: AppStore, services: Services): void {
  let passage: Passage | undefined;
  let stopWatch: (() => void) | undefined;
  let previousFix: OwnFix | undefined;

  function handleFix(fix: OwnFix): void {
    const state = store.getState();
    const legs = selectFollowedLegs(state);
    if (fix.isSuspect || legs.length === 0) return;
    let { progress } = state.followedPassage;
    if (previousFix && previousFix.trackId !== fix.trackId)
      progress = correctProgress(legs, progress, previousFix, fix);
    progress = advanceProgress(legs, progress, fix);
    previousFix = fix;
    if (progress !== state.followedPassage.progress) store.dispatch(setLegProgress(progress));
  }

  function handleStateChange(): void {
    const state = store.getState();
    const previousPassage = passage;
    passage = selectFollowedPassage(state);
    if (passage === previousPassage) return;
    if (!passage) {
      stopWatch?.();
      previousFix = undefined;
    } else if (!previousPassage) {
      stopWatch = watchOwnFix(store, services, handleFix);
    } else if (passage.id === previousPassage.id) {
      const { progress } = state.followedPassage;
      store.dispatch(
        setLegProgress(transferProgress(progress, previousPassage.waypoints, passage.waypoints)),
      );
    }
  }

  store.subscribe(handleStateChange);
  handleStateChange();
}
