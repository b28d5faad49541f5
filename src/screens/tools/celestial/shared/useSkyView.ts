import { portCatalog } from '../../../../catalog/ports';
import { getNauticalOffsetMinutes } from '../../../../domain/clockZone';
import type { ResolvedPosition } from '../../../../domain/location/positionChoice';
import { useAppSelector } from '../../../../hooks/useStore';
import { useCoarsePosition } from '../../shared/useCoarsePosition';

/** Returns the position and the clock zone for which the sky is computed and shown. */
export function useSkyView({ position, source, manualPosition }: ResolvedPosition) {
  const chosenOffsetMinutes = useAppSelector(state => state.preferences.skyOffsetMinutes);
  const portId = source === 'manual' ? manualPosition?.portId : undefined;
  const port = portId ? portCatalog.findById(portId) : undefined;
  // Rounding keeps each GPS fix from recomputing the sky. 0.01° of longitude is 2.4 s of time.
  const coarsePosition = useCoarsePosition(position);
  return {
    position: coarsePosition,
    zone:
      chosenOffsetMinutes ?? port?.timeZone ?? getNauticalOffsetMinutes(coarsePosition?.lon ?? 0),
    isPort: port !== undefined,
  };
}
