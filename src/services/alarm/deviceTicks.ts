import { nativeTicker } from '../../native/NativeTicker';
import { TICK_INTERVAL_MS } from './WatchRuntime';

const subscriptions = new Set<unknown>();

export function getMonotonicMs(): number {
  return nativeTicker.getMonotonicMs();
}

/** The native timer runs only while there is a listener. */
export function addTickListener(listener: () => void): () => void {
  if (subscriptions.size === 0) nativeTicker.startTicks(TICK_INTERVAL_MS);
  // A tick that is already queued reaches its listener even after the removal.
  const subscription = nativeTicker.onTick(() => {
    if (subscriptions.has(subscription)) listener();
  });
  subscriptions.add(subscription);

  return () => {
    subscription.remove();
    subscriptions.delete(subscription);
    if (subscriptions.size === 0) nativeTicker.stopTicks();
  };
}
