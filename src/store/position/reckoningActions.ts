import {
  alterMotion,
  createReckoning,
  measureReckoningError,
  type Motion,
  type ReckoningFix,
} from '../../domain/location/deadReckoning';
import { createObservedFix, resolveReceiverFix } from '../../domain/location/ownFix';
import { checkClock } from '../clock/checkClock';
import type { AppThunk } from '../createAppStore';
import { setReckoning, setReckoningError } from './ownPositionSlice';
import { chooseGpsPosition } from './positionChoiceSlice';
import { readOwnFixInputs } from './readOwnFix';

/** Makes `fix` the position of every tool, run on from its `timeMs` by dead reckoning. */
export function startReckoning(fix: ReckoningFix, motion: Motion): AppThunk {
  return (dispatch, getState, services) => {
    dispatch(checkClock());
    const inputs = readOwnFixInputs(getState(), services);
    const { reckoning } = inputs;
    if (reckoning && fix.timeMs > reckoning.legStart.timeMs) {
      dispatch(setReckoningError(measureReckoningError(reckoning, fix)));
    }
    dispatch(setReckoning(createReckoning(fix, motion, resolveReceiverFix(inputs) !== null)));
    dispatch(chooseGpsPosition());
  };
}

/** Prefers a receiver's trusted fix to the stored one, which can be a minute older. */
export function startReckoningFromLastFix(motion: Motion): AppThunk {
  return (dispatch, getState, services) => {
    const receiverFix = resolveReceiverFix(readOwnFixInputs(getState(), services));
    const fix =
      receiverFix && !receiverFix.isSuspect
        ? createObservedFix(receiverFix)
        : getState().ownPosition.lastGoodFix;
    if (fix) dispatch(startReckoning(fix, motion));
  };
}

/** Alters the course and speed of the running dead reckoning, from now on. */
export function alterReckoning(motion: Motion): AppThunk {
  return (dispatch, getState) => {
    dispatch(checkClock());
    const { reckoning } = getState().ownPosition;
    if (reckoning) dispatch(setReckoning(alterMotion(reckoning, motion, Date.now())));
  };
}

/** Returns to the receivers, and records how far out the DR was if one has a trusted fix. */
export function endReckoning(): AppThunk {
  return (dispatch, getState, services) => {
    const inputs = readOwnFixInputs(getState(), services);
    const fix = resolveReceiverFix(inputs);
    if (inputs.reckoning && fix && !fix.isSuspect) {
      dispatch(setReckoningError(measureReckoningError(inputs.reckoning, fix)));
    }
    dispatch(setReckoning(null));
  };
}
