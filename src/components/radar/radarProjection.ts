import { toRadians } from '../../domain/geodesy/angles';
import type { PlaneVector } from '../../domain/radar/planeVector';
import type { Point } from '../diagrams/polarGeometry';

/** The side of the square canvas. */
export const SCOPE_SIZE = 360;
export const SCOPE_CENTER: Point = { x: SCOPE_SIZE / 2, y: SCOPE_SIZE / 2 };
export const SCOPE_RADIUS = 146;

export interface RadarProjection {
  /** The bearing drawn straight up. */
  upBearingDeg: number;
  unitsPerNm: number;
  /** Returns the canvas point of an offset from the centre. */
  getPoint(offsetNm: PlaneVector): Point;
  getOffsetNm(point: Point): PlaneVector;
}

/** `rangeNm` spans `radius` canvas units from `center`. */
export function createRadarProjection(
  rangeNm: number,
  upBearingDeg = 0,
  center = SCOPE_CENTER,
  radius = SCOPE_RADIUS,
): RadarProjection {
  'worklet';
  const unitsPerNm = radius / rangeNm;
  const sine = Math.sin(toRadians(upBearingDeg));
  const cosine = Math.cos(toRadians(upBearingDeg));
  return {
    upBearingDeg,
    unitsPerNm,
    getPoint: ({ east, north }) => ({
      x: center.x + (east * cosine - north * sine) * unitsPerNm,
      y: center.y - (east * sine + north * cosine) * unitsPerNm,
    }),
    getOffsetNm({ x, y }) {
      const rightNm = (x - center.x) / unitsPerNm;
      const upNm = (center.y - y) / unitsPerNm;
      return { east: rightNm * cosine + upNm * sine, north: upNm * cosine - rightNm * sine };
    },
  };
}
