import type { PlotSolution } from '../../domain/plotting/solvePlot';
import { subtractVectors } from '../../domain/radar/planeVector';
import { createRadarProjection, type RadarProjection } from '../radar/radarProjection';

export type PlotProjection = Pick<RadarProjection, 'getPoint' | 'unitsPerNm'>;

function measureExtent(valuesNm: number[]) {
  const [minNm, maxNm] = [Math.min(...valuesNm), Math.max(...valuesNm)];
  return { centerNm: (minNm + maxNm) / 2, radiusNm: (maxNm - minNm) / 2 };
}

/** Returns a north-up projection in which the lettered points fill the scope's canvas. */
export function createCloseUpProjection(solution: PlotSolution): PlotProjection {
  const { pointONm, pointANm, pointWNm, newPointONm, actionPointNm } = solution;
  const pointsNm = [pointONm, pointANm, pointWNm, newPointONm, actionPointNm];
  const east = measureExtent(pointsNm.map(point => point.east));
  const north = measureExtent(pointsNm.map(point => point.north));
  const centerNm = { east: east.centerNm, north: north.centerNm };
  const { getPoint, unitsPerNm } = createRadarProjection(Math.max(east.radiusNm, north.radiusNm));
  return { unitsPerNm, getPoint: offsetNm => getPoint(subtractVectors(offsetNm, centerNm)) };
}
