import { isLocationUnavailable } from '../../domain/location/locationStatus';
import type { ManualPosition } from '../../domain/location/positionChoice';
import type { AppThunk } from '../createAppStore';
import { chooseFallbackPosition, chooseManualPosition } from './positionChoiceSlice';
import { readOwnFix } from './readOwnFix';

/** A position that is chosen while location is unavailable lasts only until the first fix. */
export function applyManualPosition(position: ManualPosition): AppThunk {
  return (dispatch, getState, services) => {
    const { status } = services.locationTracker.getSnapshot();
    const isFallback = isLocationUnavailable(status) && !readOwnFix(getState(), services);
    dispatch(isFallback ? chooseFallbackPosition(position) : chooseManualPosition(position));
  };
}
