// The geometry of the plotting sheet: a plane that touches the Earth at the fix, north up.
import { getPolarPoint, type Point } from '../../../../../components/diagrams/polarGeometry';
import { createRange } from '../../../../../domain/arrays';
import type { ReducedRound } from '../../../../../domain/celestial/fix/reduceRound';
import type { PositionLine } from '../../../../../domain/celestial/fix/solveFix';
import {
  ARCMIN_PER_DEGREE,
  normalizeSignedAngle,
  toRadians,
} from '../../../../../domain/geodesy/angles';

export const SHEET_WIDTH = 358;
export const SHEET_HEIGHT = 280;
const MARGIN = { x: 100, y: 62 };
const MAX_UNITS_PER_NM = 36;
const MIN_GRID_SPACING = { x: 72, y: 52 };
const GRID_STEPS_ARCMIN = [1, 2, 3, 5, 10, 20, 30, 60, 120, 300, 600, 1200, 1800, 3600];
const ZERO_POINT = { x: 0, y: 0 };

export type PlottingSheet = ReturnType<typeof createPlottingSheet>;

/** Returns the point of `line` that is nearest to `pointNm`, in miles from the plane's origin. */
function findFootNm({ azimuthDeg, interceptNm }: PositionLine, pointNm: Point): Point {
  const normal = getPolarPoint(ZERO_POINT, 1, azimuthDeg);
  return getPolarPoint(
    pointNm,
    interceptNm - pointNm.x * normal.x - pointNm.y * normal.y,
    azimuthDeg,
  );
}

function findCrossingNm(first: PositionLine, second: PositionLine): Point {
  const cutRad = toRadians(second.azimuthDeg - first.azimuthDeg);
  const alongNm = (second.interceptNm - first.interceptNm * Math.cos(cutRad)) / Math.sin(cutRad);
  return getPolarPoint(findFootNm(first, ZERO_POINT), alongNm, first.azimuthDeg + 90);
}

/** Lists the round angles within `extent` canvas units that are centred on `centerDeg`. */
function listGridAnglesDeg(
  centerDeg: number,
  unitsPerDeg: number,
  extent: number,
  minSpacing: number,
): number[] {
  const stepDeg = GRID_STEPS_ARCMIN.map(stepArcmin => stepArcmin / ARCMIN_PER_DEGREE).find(
    candidateDeg => candidateDeg * unitsPerDeg >= minSpacing,
  );
  if (stepDeg === undefined) return [];
  const halfExtentDeg = extent / 2 / unitsPerDeg;
  const firstIndex = Math.ceil((centerDeg - halfExtentDeg) / stepDeg);
  const lastIndex = Math.floor((centerDeg + halfExtentDeg) / stepDeg);
  return createRange(lastIndex - firstIndex + 1).map(index => (firstIndex + index) * stepDeg);
}

/** Fits the DR position, the fix and the intercept of each sight in use to the canvas. */
export function createPlottingSheet({ drPosition, fix, sights }: ReducedRound) {
  const origin = fix?.position ?? drPosition;
  const nmPerLonDeg = ARCMIN_PER_DEGREE * Math.cos(toRadians(origin.lat));
  const drNm = {
    x: normalizeSignedAngle(drPosition.lon - origin.lon) * nmPerLonDeg,
    y: (origin.lat - drPosition.lat) * ARCMIN_PER_DEGREE,
  };
  const usedLines = sights.filter(({ sight }) => !sight.isExcluded).map(({ line }) => line);
  const pointsNm = [ZERO_POINT, drNm, ...usedLines.map(line => findFootNm(line, drNm))];
  const measureAxis = (axis: keyof Point, extent: number) => {
    const minNm = Math.min(...pointsNm.map(point => point[axis]));
    const maxNm = Math.max(...pointsNm.map(point => point[axis]));
    return { centerNm: (minNm + maxNm) / 2, scale: (extent - 2 * MARGIN[axis]) / (maxNm - minNm) };
  };
  const horizontal = measureAxis('x', SHEET_WIDTH);
  const vertical = measureAxis('y', SHEET_HEIGHT);
  const unitsPerNm = Math.min(MAX_UNITS_PER_NM, horizontal.scale, vertical.scale);
  const getX = (eastNm: number) => SHEET_WIDTH / 2 + (eastNm - horizontal.centerNm) * unitsPerNm;
  const getY = (southNm: number) => SHEET_HEIGHT / 2 + (southNm - vertical.centerNm) * unitsPerNm;
  const projectPoint = ({ x, y }: Point) => ({ x: getX(x), y: getY(y) });

  return {
    drPoint: projectPoint(drNm),
    fixPoint: fix && projectPoint(ZERO_POINT),
    /** Returns the intercept terminal point of `line`. */
    getTerminalPoint: (line: PositionLine) => projectPoint(findFootNm(line, drNm)),
    /** Empty unless exactly three lines are in use. Parallel lines have no corner. */
    cockedHat: (usedLines.length === 3 && fix ? usedLines : [])
      .flatMap((line, index) =>
        usedLines.slice(index + 1).map(other => findCrossingNm(line, other)),
      )
      .map(projectPoint)
      .filter(({ x, y }) => Number.isFinite(x + y)),
    parallels: listGridAnglesDeg(
      origin.lat - vertical.centerNm / ARCMIN_PER_DEGREE,
      unitsPerNm * ARCMIN_PER_DEGREE,
      SHEET_HEIGHT,
      MIN_GRID_SPACING.y,
    )
      .filter(lat => Math.abs(lat) <= 90)
      .map(lat => ({ lat, y: getY((origin.lat - lat) * ARCMIN_PER_DEGREE) })),
    meridians: listGridAnglesDeg(
      origin.lon + horizontal.centerNm / nmPerLonDeg,
      unitsPerNm * nmPerLonDeg,
      SHEET_WIDTH,
      MIN_GRID_SPACING.x,
    ).map(lon => ({ lon: normalizeSignedAngle(lon), x: getX((lon - origin.lon) * nmPerLonDeg) })),
  };
}
