import {
  resolveChosenPosition,
  resolveOwnPosition,
  type ResolvedPosition,
} from '../domain/location/positionChoice';
import { useLocation } from './useLocation';
import { useAppSelector } from './useStore';

/** Returns the position set in `PositionChooser`. The receiver runs only if GPS is chosen. */
export function useChosenPosition(): ResolvedPosition {
  const choice = useAppSelector(state => state.positionChoice);
  return resolveChosenPosition(choice, useLocation(choice.source === 'gps'));
}

/** Returns the ship's own position, which a port chosen in another tool does not override. */
export function useOwnPosition(): ResolvedPosition {
  const choice = useAppSelector(state => state.positionChoice);
  return resolveOwnPosition(choice, useLocation());
}
