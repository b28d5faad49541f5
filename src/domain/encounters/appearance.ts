import type { Hull } from '../lights/hull';
import type { Light } from '../lights/light';
import type { VesselPoint } from '../lights/projection';
import type { Vessel } from '../lights/vessel';
import { memoizeByObject } from '../memoizeByObject';
import { getWindAngleDeg } from './rules/classifySailingEncounter';
import type { Ship } from './ship';

/** Annex I 9(a)(i): a sidelight cuts off between 1° and 3° across the bow. */
const SIDELIGHT_OVERLAP_DEG = 2;
/** Rule 22 gives minimum ranges. On a clear night, a light is drawn to this multiple of its own. */
const CLEAR_NIGHT_RANGE_FACTOR = 2;
const TORCH_RANGE_NM = 0.5;
/** The distance of the visible horizon for each square root of a metre of height. */
const HORIZON_FACTOR_NM = 2.08;
const EYE_HEIGHT_PER_LENGTH = 0.1;
const MIN_EYE_HEIGHT_M = 2;

function addSidelightOverlap(light: Light): Light {
  if (light.kind === 'starboardSidelight')
    return { ...light, arcStartDeg: 360 - SIDELIGHT_OVERLAP_DEG };
  return light.kind === 'portSidelight' ? { ...light, arcEndDeg: SIDELIGHT_OVERLAP_DEG } : light;
}

function mirrorPoint(point: VesselPoint): VesselPoint {
  return { ...point, starboardM: -point.starboardM };
}

/** Hulls are modelled with the wind on the starboard side. */
function mirrorSails(hull: Hull): Hull {
  return {
    ...hull,
    spars: hull.spars.map(spar => spar.map(mirrorPoint)),
    parts: hull.parts.map(part =>
      part.top.length === 0
        ? { ...part, center: mirrorPoint(part.center), base: part.base.map(mirrorPoint) }
        : part,
    ),
  };
}

/** Returns the same object for the same `hull`, so that a view can compare hulls by identity. */
const getMirroredHull = memoizeByObject(mirrorSails);

/** Returns how much of a vessel at `rangeNm` is below the observer's horizon. */
export function getHiddenHeightM(observer: Ship, rangeNm: number): number {
  const eyeHeightM = Math.max(
    observer.vessel.hull.lengthM * EYE_HEIGHT_PER_LENGTH,
    MIN_EYE_HEIGHT_M,
  );
  return Math.max(rangeNm / HORIZON_FACTOR_NM - Math.sqrt(eyeHeightM), 0) ** 2;
}

/** Returns the vessel with the lights that reach `rangeNm`, and the sails to leeward: Rule 12(b). */
export function getApparentVessel(
  ship: Ship,
  rangeNm: number,
  windFromDeg: number | undefined,
): Vessel {
  const { vessel } = ship;
  const isOnPortTack =
    vessel.group === 'sailing' &&
    windFromDeg !== undefined &&
    getWindAngleDeg(ship, windFromDeg) < 0;
  return {
    ...vessel,
    hull: isOnPortTack ? getMirroredHull(vessel.hull) : vessel.hull,
    lights: vessel.lights
      .filter(light => rangeNm <= (light.rangeNm ?? TORCH_RANGE_NM) * CLEAR_NIGHT_RANGE_FACTOR)
      .map(addSidelightOverlap),
  };
}
