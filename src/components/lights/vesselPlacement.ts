import { createProjector, type ViewPoint } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import type { Point } from '../diagrams/polarGeometry';

/** A frame spans at least this much, so that a small boat looks small. */
const MIN_FRAME_WIDTH_M = 9;

/** Where a vessel's origin (amidships, at the waterline) is on a canvas, and its scale. */
export interface VesselPlacement extends Point {
  unitsPerM: number;
}

export interface VesselFrame {
  centerX: number;
  waterlineY: number;
  width: number;
  height: number;
}

export function getCanvasPoint(point: ViewPoint, { x, y, unitsPerM }: VesselPlacement): Point {
  return { x: x + point.rightM * unitsPerM, y: y - point.heightM * unitsPerM };
}

/** Centres `vessel` and its tow in `frame`, at a scale that fits from every bearing. */
export function fitVessel(vessel: Vessel, bearingDeg: number, frame: VesselFrame): VesselPlacement {
  const { hull, tow, masts } = vessel;
  const towOffsetM = tow ? createProjector(bearingDeg)(tow.origin).rightM : 0;
  const widthM = Math.hypot(
    Math.max(hull.lengthM, tow?.hull.lengthM ?? 0) + Math.abs(tow?.origin.forwardM ?? 0),
    Math.max(hull.breadthM, tow?.hull.breadthM ?? 0) + Math.abs(tow?.origin.starboardM ?? 0),
  );
  const heightM = Math.max(hull.airDraughtM, ...masts.flat().map(point => point.heightM));
  const unitsPerM = Math.min(
    frame.width / Math.max(widthM, MIN_FRAME_WIDTH_M),
    frame.height / heightM,
  );
  return { x: frame.centerX - (towOffsetM / 2) * unitsPerM, y: frame.waterlineY, unitsPerM };
}
