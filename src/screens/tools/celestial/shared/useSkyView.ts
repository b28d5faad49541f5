import { portCatalog } from '../../../../catalog/ports';
import { getNauticalOffsetMinutes } from '../../../../domain/clockZone';
import { useChosenPositionSelector } from '../../../../hooks/usePosition';
import { useAppSelector } from '../../../../hooks/useStore';
import { useCoarseChosenPosition } from '../../shared/useCoarsePosition';

/** Returns the position and the clock zone for which the sky is computed and shown. */
export function useSkyView() {
  const chosenOffsetMinutes = useAppSelector(state => state.preferences.skyOffsetMinutes);
  const portId = useChosenPositionSelector(({ source, manualPosition }) =>
    source === 'manual' ? manualPosition?.portId : undefined,
  );
  const port = portId ? portCatalog.findById(portId) : undefined;
  // Rounding keeps each GPS fix from recomputing the sky. 0.01° of longitude is 2.4 s of time.
  const coarsePosition = useCoarseChosenPosition();
  return {
    position: coarsePosition,
    zone:
      chosenOffsetMinutes ?? port?.timeZone ?? getNauticalOffsetMinutes(coarsePosition?.lon ?? 0),
    isPort: port !== undefined,
  };
}
