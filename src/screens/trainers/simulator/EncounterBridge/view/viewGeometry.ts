import { fitVessel } from '../../../../../components/lights/vesselPlacement';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { getVisibleLights } from '../../../../../domain/lights/getVisibleLights';
import { getAngleBetweenDeg } from '../pose';

const PREFERRED_POINTS_PER_DEG = 5.1;
const MIN_FIELD_DEG = 76;
const MAX_FIELD_DEG = 120;
const BINOCULAR_MAGNIFICATION = 7;
export const HORIZON_FRACTIONS = { nakedEye: 0.53, binoculars: 0.66 };
const TAPE_HEIGHT = 48;
/**
 * At true scale a ship at 5 NM would be 4 points long. Sizes therefore follow a power law with this
 * exponent, in both length and range, while bearings stay exact.
 */
const SIZE_EXPONENT = 0.45;
/** The drawn angle of an object of 1 m at 1 NM. Several targets are smaller, to keep them apart. */
const UNIT_ANGLES_DEG = { single: 6.4, several: 3.4 };
const MIN_RANGE_NM = 0.02;
/** A waterline is this fraction of the sea below the horizon at zero range, and half at the next. */
const MAX_DROP_FRACTION = 0.28;
const HALF_DROP_RANGE_NM = 0.4;
/** A vessel is redrawn when its size changes by this ratio. In between, its picture is scaled. */
const SCALE_STEP_RATIO = 1.08;

export type ViewGeometry = ReturnType<typeof createViewGeometry>;

interface ViewOptions {
  width: number;
  height: number;
  topInset: number;
  /** The width that an instrument covers. */
  leftInset: number;
  isMagnified: boolean;
  targetCount: number;
}

/** Returns plain values only, so that worklets can capture them. */
export function createViewGeometry({
  width,
  height,
  topInset,
  leftInset,
  isMagnified,
  targetCount,
}: ViewOptions) {
  const fieldDeg =
    Math.max(MIN_FIELD_DEG, Math.min(width / PREFERRED_POINTS_PER_DEG, MAX_FIELD_DEG)) /
    (isMagnified ? BINOCULAR_MAGNIFICATION : 1);
  const pointsPerDeg = width / fieldDeg;
  const horizonY = Math.round(
    topInset + (height - topInset) * HORIZON_FRACTIONS[isMagnified ? 'binoculars' : 'nakedEye'],
  );
  return {
    width,
    height,
    topInset,
    leftInset,
    isMagnified,
    fieldDeg,
    pointsPerDeg,
    horizonY,
    seaHeight: height - horizonY,
    /** At least the view's width, and a whole fraction of the horizon, so that a pattern closes. */
    tileWidth: (360 * pointsPerDeg) / Math.floor(360 / fieldDeg),
    unitLength: pointsPerDeg * UNIT_ANGLES_DEG[targetCount > 1 ? 'several' : 'single'],
    maxVesselSize: {
      width: Math.min(width * 0.82, height * 1.1),
      height: Math.max(horizonY - topInset - TAPE_HEIGHT, TAPE_HEIGHT),
    },
  };
}

export function getBearingX(geometry: ViewGeometry, lookDeg: number, bearingDeg: number): number {
  'worklet';
  return geometry.width / 2 + getAngleBetweenDeg(lookDeg, bearingDeg) * geometry.pointsPerDeg;
}

export function getWaterlineY({ horizonY, seaHeight }: ViewGeometry, rangeNm: number): number {
  'worklet';
  return horizonY + (seaHeight * MAX_DROP_FRACTION) / (1 + rangeNm / HALF_DROP_RANGE_NM);
}

export function getDrawnLength(geometry: ViewGeometry, lengthM: number, rangeNm: number): number {
  'worklet';
  return geometry.unitLength * (lengthM / Math.max(rangeNm, MIN_RANGE_NM)) ** SIZE_EXPONENT;
}

/**
 * Returns the vessel's length at `maxVesselSize`, its offset there from the middle of a drawing that
 * includes its tow, and the fraction of that size at which it is drawn.
 */
export function measureVessel(geometry: ViewGeometry, { vessel, rangeNm, aspectDeg }: Sighting) {
  const { lengthM } = vessel.hull;
  const fit = fitVessel(vessel, aspectDeg, {
    centerX: 0,
    waterlineY: 0,
    ...geometry.maxVesselSize,
  });
  const maxLength = lengthM * fit.unitsPerM;
  const exactScale = Math.min(getDrawnLength(geometry, lengthM, rangeNm) / maxLength, 1);
  const stepCount = Math.ceil(Math.log(exactScale) / Math.log(SCALE_STEP_RATIO));
  return { maxLength, maxOffsetX: fit.x, scale: SCALE_STEP_RATIO ** stepCount };
}

function getDrawingKey({ vessel, aspectDeg, rangeNm, isMakingWay }: Sighting): string {
  const lights = getVisibleLights(vessel, aspectDeg, isMakingWay);
  return [
    Math.round(aspectDeg),
    Math.round(Math.log(rangeNm) / Math.log(SCALE_STEP_RATIO)),
    isMakingWay,
    vessel.lights.length,
    ...lights.map(light => vessel.lights.indexOf(light)),
  ].join();
}

/** Tells whether one drawing serves for both sightings. It never does if their lights differ. */
export function isSameDrawing(left: Sighting, right: Sighting): boolean {
  return left.vessel.hull === right.vessel.hull && getDrawingKey(left) === getDrawingKey(right);
}
