import { useMemo } from 'react';
import { listCurrentEvidence } from '../domain/interference/interferenceLog';
import { resolveOwnFix, resolveReceiverFix } from '../domain/location/ownFix';
import {
  resolveChosenPosition,
  resolveOwnPosition,
  type OwnPositionState,
  type ResolvedPosition,
} from '../domain/location/positionChoice';
import { RECKONING_INTERVAL_MS } from '../store/position/readOwnFix';
import { useActiveSelector } from './useActiveSelector';
import { useLocation } from './useLocation';
import { useNowMs } from './useNowMs';
import { useShipData } from './useShipData';

/** Without `isEnabled`, the phone's receiver stays off and no source causes a render. */
function useOwnPositionState(isEnabled: boolean): OwnPositionState {
  const location = useLocation(isEnabled);
  const shipFix = useShipData(snapshot => (isEnabled ? snapshot.fix : null));
  const storedState = useActiveSelector(state => state.ownPosition);
  const interferenceLog = useActiveSelector(state => state.interferenceLog);
  const preferredReceiver = useActiveSelector(state => state.gateway.preferredReceiver);
  const nowMs = useNowMs(RECKONING_INTERVAL_MS, isEnabled && storedState.reckoning !== null);

  return useMemo(() => {
    const { reckoning } = storedState;
    const receiverFixes = { phone: location.fix, ship: shipFix };
    const inputs = { receiverFixes, preferredReceiver, reckoning, interferenceLog };
    return {
      ...storedState,
      fix: resolveOwnFix(inputs, nowMs),
      receiverFix: resolveReceiverFix(inputs),
      evidence: listCurrentEvidence(interferenceLog),
      location,
    };
  }, [interferenceLog, location, nowMs, preferredReceiver, shipFix, storedState]);
}

/** Returns the position set in `PositionChooser`: the ship's own, a port's or a typed one. */
export function useChosenPosition(): ResolvedPosition {
  const choice = useActiveSelector(state => state.positionChoice);
  return resolveChosenPosition(choice, useOwnPositionState(choice.source !== 'manual'));
}

/** Returns the ship's own position, which a port chosen in another tool does not override. */
export function useOwnPosition(): ResolvedPosition {
  const choice = useActiveSelector(state => state.positionChoice);
  return resolveOwnPosition(choice, useOwnPositionState(true));
}
