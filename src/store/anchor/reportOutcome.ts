import type { AppThunk } from '../createAppStore';
import { setFault, type WatchFault } from './liveAnchorSlice';

/** Sets `fault` if `operation` rejects, and clears it if `operation` resolves. */
export function reportOutcome(fault: WatchFault, operation: Promise<unknown>): AppThunk {
  return (dispatch, _getState, { logger }) => {
    operation.then(
      () => dispatch(setFault({ fault, isPresent: false })),
      error => {
        logger.logError(`anchor.${fault}`, error);
        dispatch(setFault({ fault, isPresent: true }));
      },
    );
  };
}
