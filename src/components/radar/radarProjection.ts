import { toRadians } from '../../domain/geodesy/angles';
import type { PlaneVector } from '../../domain/radar/planeVector';
import type { Point } from '../diagrams/polarGeometry';

/** The side of the square canvas. */
export const SCOPE_SIZE = 360;
export const SCOPE_CENTER: Point = { x: SCOPE_SIZE / 2, y: SCOPE_SIZE / 2 };
export const SCOPE_RADIUS = 146;
/** In points. On a tablet, a wider scope would push its readings off the screen. */
export const MAX_SCOPE_WIDTH = 560;

export interface RadarProjection {
  /** The bearing drawn straight up. */
  upBearingDeg: number;
  unitsPerNm: number;
  /** Returns the canvas point of an offset from the centre. */
  getPoint(offsetNm: PlaneVector): Point;
  getOffsetNm(point: Point): PlaneVector;
}

export function createRadarProjection(rangeNm: number, upBearingDeg = 0): RadarProjection {
  const unitsPerNm = SCOPE_RADIUS / rangeNm;
  const sine = Math.sin(toRadians(upBearingDeg));
  const cosine = Math.cos(toRadians(upBearingDeg));
  return {
    upBearingDeg,
    unitsPerNm,
    getPoint: ({ east, north }) => ({
      x: SCOPE_CENTER.x + (east * cosine - north * sine) * unitsPerNm,
      y: SCOPE_CENTER.y - (east * sine + north * cosine) * unitsPerNm,
    }),
    getOffsetNm({ x, y }) {
      const rightNm = (x - SCOPE_CENTER.x) / unitsPerNm;
      const upNm = (SCOPE_CENTER.y - y) / unitsPerNm;
      return { east: rightNm * cosine + upNm * sine, north: upNm * cosine - rightNm * sine };
    },
  };
}
