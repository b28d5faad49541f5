import {
  resolveOwnFix,
  type OwnFix,
  type OwnFixInputs,
  type ReceiverFixes,
} from '../../domain/location/ownFix';
import { SECOND_MS } from '../../domain/time';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import type { RootState } from '../rootReducer';

export const RECKONING_INTERVAL_MS = SECOND_MS;
const FIX_IDENTITY_KEYS = ['timeMs', 'trackId', 'lat', 'lon'] as const;

export function readReceiverFixes({ locationTracker, shipData }: Services): ReceiverFixes {
  return { phone: locationTracker.getSnapshot().fix, ship: shipData.getSnapshot().fix };
}

export function readOwnFixInputs(state: RootState, services: Services): OwnFixInputs {
  return {
    receiverFixes: readReceiverFixes(services),
    preferredReceiver: state.gateway.preferredReceiver,
    reckoning: state.ownPosition.reckoning,
    interferenceLog: state.interferenceLog,
  };
}

/** `useOwnPosition().fix` for a thunk. It does not start the phone's receiver. */
export function readOwnFix(state: RootState, services: Services): OwnFix | null {
  return resolveOwnFix(readOwnFixInputs(state, services), Date.now());
}

/**
 * `useOwnPosition().fix` for a store listener: runs the phone's receiver and reports each new fix
 * of the source in use, until the returned function is called.
 */
export function watchOwnFix(
  store: AppStore,
  services: Services,
  onFix: (fix: OwnFix) => void,
): () => void {
  let previousFix: OwnFix | undefined;

  function reportNewFix(): void {
    const fix = readOwnFix(store.getState(), services);
    if (!fix || FIX_IDENTITY_KEYS.every(key => fix[key] === previousFix?.[key])) return;
    previousFix = fix;
    onFix(fix);
  }

  const unsubscribeFromPhone = services.locationTracker.subscribe({ onChange: reportNewFix });
  const unsubscribeFromShip = services.shipData.subscribe({ onChange: reportNewFix });
  // A timer can fire before the return to the foreground has corrected a change of the wall clock.
  const timer = setInterval(() => {
    if (services.lifecycle.isVisible()) reportNewFix();
  }, RECKONING_INTERVAL_MS);
  return () => {
    unsubscribeFromPhone();
    unsubscribeFromShip();
    clearInterval(timer);
  };
}
