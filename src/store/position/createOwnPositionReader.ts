import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { listCurrentEvidence } from '../../domain/interference/interferenceLog';
import { resolveReceiverFix, resolveReckonedFix } from '../../domain/location/ownFix';
import type { OwnPositionState } from '../../domain/location/positionChoice';
import type { Services } from '../../services/Services';
import { createStabilizer } from '../createStabilizer';
import type { RootState } from '../rootReducer';
import { readOwnFixInputs } from './readOwnFix';

/** The reader returns its previous object until a value changes, so an unused fix changes nothing. */
export function createOwnPositionReader(services: Services) {
  const stabilizeFixes = createStabilizer();
  const stabilizeLocation = createStabilizer();
  const stabilizeState = createStabilizer();
  const getReceiverFix = lruMemoize(resolveReceiverFix, {
    equalityCheck: shallowEqual,
    resultEqualityCheck: shallowEqual,
  });
  const getReckonedFix = lruMemoize(resolveReckonedFix);

  return (state: RootState, nowMs: number): OwnPositionState => {
    const inputs = readOwnFixInputs(state, services);
    const receiverFixes = stabilizeFixes(inputs.receiverFixes);
    const receiverFix = getReceiverFix({ ...inputs, receiverFixes });
    return stabilizeState({
      ...state.ownPosition,
      fix: inputs.reckoning ? getReckonedFix(inputs.reckoning, nowMs) : receiverFix,
      receiverFix,
      evidence: listCurrentEvidence(state.interferenceLog),
      location: stabilizeLocation({ status: services.locationTracker.getSnapshot().status }),
    });
  };
}
