import { listCurrentEvidence } from '../../domain/interference/interferenceLog';
import { resolveOwnFix, resolveReceiverFix } from '../../domain/location/ownFix';
import type { OwnPositionState } from '../../domain/location/positionChoice';
import type { Services } from '../../services/Services';
import { createStabilizer } from '../createStabilizer';
import type { RootState } from '../rootReducer';
import { readOwnFixInputs } from './readOwnFix';

/** The reader returns its previous object until a value changes, so an unused fix changes nothing. */
export function createOwnPositionReader(services: Services) {
  const stabilizeFix = createStabilizer();
  const stabilizeReceiverFix = createStabilizer();
  const stabilizeEvidence = createStabilizer();
  const stabilizeLocation = createStabilizer();
  const stabilizeState = createStabilizer();

  return (state: RootState, nowMs: number): OwnPositionState => {
    const inputs = readOwnFixInputs(state, services);
    return stabilizeState({
      ...state.ownPosition,
      fix: stabilizeFix(resolveOwnFix(inputs, nowMs)),
      receiverFix: stabilizeReceiverFix(resolveReceiverFix(inputs)),
      evidence: stabilizeEvidence(listCurrentEvidence(state.interferenceLog)),
      location: stabilizeLocation({ status: services.locationTracker.getSnapshot().status }),
    });
  };
}
