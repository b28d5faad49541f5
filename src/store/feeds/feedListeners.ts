import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { FEED_TAGS, feedApiSlice } from './feedApiSlice';

/** Refetches the feeds on screen whenever the connection changes, so that a loss shows at once. */
export function startFeedListeners(store: AppStore, { network }: Services): void {
  let wasConnected = true;
  network.addConnectionListener(isConnected => {
    if (isConnected !== wasConnected) store.dispatch(feedApiSlice.util.invalidateTags(FEED_TAGS));
    wasConnected = isConnected;
  });
}
