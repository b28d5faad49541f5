import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';

interface AmplitudeSight {
  latDeg: number;
  decDeg: number;
  event: 'rise' | 'set';
  /** The true altitude of the centre. The default, 0, is the celestial horizon. */
  altitudeDeg?: number;
}

/**
 * Returns the amplitude, north positive, and the true bearing. Returns null if the body does not
 * cross `altitudeDeg` at `latDeg`.
 */
export function computeAmplitude({ latDeg, decDeg, event, altitudeDeg = 0 }: AmplitudeSight) {
  const latRad = toRadians(latDeg);
  const altitudeRad = toRadians(altitudeDeg);
  const sine =
    (Math.sin(toRadians(decDeg)) - Math.sin(latRad) * Math.sin(altitudeRad)) /
    (Math.cos(latRad) * Math.cos(altitudeRad));
  if (Math.abs(sine) > 1) return null;
  const amplitudeDeg = toDegrees(Math.asin(sine));
  const bearingDeg = normalizeBearing(event === 'rise' ? 90 - amplitudeDeg : 270 + amplitudeDeg);
  return { amplitudeDeg, bearingDeg };
}
