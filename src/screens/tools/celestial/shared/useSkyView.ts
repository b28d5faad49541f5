import { useMemo } from 'react';
import { portCatalog } from '../../../../catalog/ports';
import { getNauticalOffsetMinutes } from '../../../../domain/clockZone';
import type { ResolvedPosition } from '../../../../domain/location/positionChoice';
import { useAppSelector } from '../../../../hooks/useStore';

/** Returns the position and the clock zone for which the sky is computed and shown. */
export function useSkyView({ position, source, manualPosition }: ResolvedPosition) {
  const chosenOffsetMinutes = useAppSelector(state => state.preferences.skyOffsetMinutes);
  const portId = source === 'manual' ? manualPosition?.portId : undefined;
  const port = portId ? portCatalog.findById(portId) : undefined;
  // Rounding keeps each GPS fix from recomputing the sky. 0.01° of longitude is 2.4 s of time.
  const lat = position && Number(position.lat.toFixed(2));
  const lon = position && Number(position.lon.toFixed(2));
  return {
    position: useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]),
    zone: chosenOffsetMinutes ?? port?.timeZone ?? getNauticalOffsetMinutes(lon ?? 0),
    isPort: port !== undefined,
  };
}
