import { predictSatellites, type Orbit } from '../../../domain/satellites/predictSatellites';
import { SECOND_MS } from '../../../domain/time';
import { useNowMs } from '../../../hooks/useNowMs';
import { useOwnPositionSelector } from '../../../hooks/usePosition';

/** A satellite crosses about a quarter of a degree of sky in this time. */
const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns null without `orbits` or own position. */
export function usePredictedSatellites(orbits: Orbit[] | undefined) {
  const nowMs = useNowMs(UPDATE_INTERVAL_MS, orbits !== undefined);
  // Rounding to 0.1° keeps each new fix from repeating the prediction.
  const observer = useOwnPositionSelector(
    ({ position }) =>
      position && { lat: Number(position.lat.toFixed(1)), lon: Number(position.lon.toFixed(1)) },
  );
  return orbits && observer ? predictSatellites(orbits, observer, nowMs) : null;
}
