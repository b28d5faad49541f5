import { resolveChosenPosition, type ResolvedPosition } from '../../domain/location/positionChoice';
import type { AppThunk } from '../createAppStore';
import { createOwnPositionReader } from './createOwnPositionReader';

/** Reads the chosen position once, for a handler whose component need not render on each fix. */
export function readChosenPosition(): AppThunk<ResolvedPosition> {
  return (_dispatch, getState, services) => {
    const ownPosition = createOwnPositionReader(services)(getState(), Date.now());
    return resolveChosenPosition(getState().positionChoice, ownPosition);
  };
}
