import { SCENE_SIZE } from '../../../../../components/lights/Seascape';
import { normalizeBearing, normalizeSignedAngle } from '../../../../../domain/geodesy/angles';

export const VIEW_SIZE = { width: SCENE_SIZE.width, height: 216 };
export const VIEW_ASPECT_RATIO = VIEW_SIZE.width / VIEW_SIZE.height;
export const VIEW_CENTER_X = VIEW_SIZE.width / 2;

const NAKED_EYE_FIELD_DEG = 112;
const BINOCULAR_MAGNIFICATION = 7;
/**
 * At true scale a ship at 5 NM would be 2 units long. Sizes therefore follow a power law with this
 * exponent, in both length and range, while bearings stay exact.
 */
const SIZE_EXPONENT = 0.45;
/** The drawn length of an object of 1 m at 1 NM. */
const UNIT_LENGTH = 9.5;
const MIN_RANGE_NM = 0.02;
/** The waterline is this far below the horizon at zero range, and half as far at the next value. */
const MAX_WATERLINE_DROP = 34;
const HALF_DROP_RANGE_NM = 0.2;

export interface BridgeProjection {
  /** The true bearing at the centre of the view. */
  lookDeg: number;
  isMagnified: boolean;
  fieldDeg: number;
  unitsPerDeg: number;
  horizonY: number;
  getX(trueBearingDeg: number): number;
  getWaterlineY(rangeNm: number): number;
  getUnitsPerM(lengthM: number, rangeNm: number): number;
}

export function createBridgeProjection(lookDeg: number, isMagnified: boolean): BridgeProjection {
  const magnification = isMagnified ? BINOCULAR_MAGNIFICATION : 1;
  const fieldDeg = NAKED_EYE_FIELD_DEG / magnification;
  const unitsPerDeg = VIEW_SIZE.width / fieldDeg;
  const horizonY = isMagnified ? 158 : 112;
  return {
    lookDeg: normalizeBearing(lookDeg),
    isMagnified,
    fieldDeg,
    unitsPerDeg,
    horizonY,
    getX: trueBearingDeg =>
      VIEW_CENTER_X + normalizeSignedAngle(trueBearingDeg - lookDeg) * unitsPerDeg,
    getWaterlineY: rangeNm => horizonY + MAX_WATERLINE_DROP / (1 + rangeNm / HALF_DROP_RANGE_NM),
    getUnitsPerM: (lengthM, rangeNm) =>
      (magnification * UNIT_LENGTH * (lengthM / Math.max(rangeNm, MIN_RANGE_NM)) ** SIZE_EXPONENT) /
      lengthM,
  };
}

/** Tells whether an object centred on `x`, and at most as wide as the view, can reach into it. */
export function isNearView(x: number): boolean {
  return Math.abs(x - VIEW_CENTER_X) < VIEW_SIZE.width;
}
