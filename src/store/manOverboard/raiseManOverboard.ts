import { createIncident } from '../../domain/manOverboard/incident';
import { checkClock } from '../clock/checkClock';
import type { AppThunk } from '../createAppStore';
import { readOwnFix } from '../position/readOwnFix';
import { setIncident } from './manOverboardSlice';

/** Stores the position and time. A further press never moves the mark of an open incident. */
export function raiseManOverboard(): AppThunk {
  return (dispatch, getState, services) => {
    if (getState().manOverboard.incident) return;
    dispatch(checkClock());
    const state = getState();
    const { lastGoodFix } = state.ownPosition;
    dispatch(setIncident(createIncident(readOwnFix(state, services), lastGoodFix, Date.now())));
    services.haptics.playFeedback('error');
  };
}
