import { createRadarProjection } from '../../../components/radar/radarProjection';
import type { PlottingProblem } from '../../../domain/plotting/plottingProblem';
import type { PlotSolution } from '../../../domain/plotting/solvePlot';
import { subtractVectors, ZERO_VECTOR, type PlaneVector } from '../../../domain/radar/planeVector';
import type { ConstructionStep, PlotProjection } from './buildConstruction';

type CloseUpStep = Exclude<ConstructionStep, 'echoes'>;

function listFramedPointsNm(
  { requiredCpaNm }: PlottingProblem,
  { pointONm, pointANm, pointWNm, cpaPointNm, newPointONm, actionPointNm }: PlotSolution,
  step: CloseUpStep,
): PlaneVector[] {
  if (step === 'approach') return [pointONm, cpaPointNm, ZERO_VECTOR];
  const triangleNm = [pointONm, pointANm, pointWNm, actionPointNm];
  if (step !== 'newTrack') return [...triangleNm, newPointONm];
  return [
    ...triangleNm,
    { east: -requiredCpaNm, north: -requiredCpaNm },
    { east: requiredCpaNm, north: requiredCpaNm },
  ];
}

function measureExtent(valuesNm: number[]) {
  const [minNm, maxNm] = [Math.min(...valuesNm), Math.max(...valuesNm)];
  return { centerNm: (minNm + maxNm) / 2, radiusNm: (maxNm - minNm) / 2 };
}

/** Returns a north-up projection in which the points that `step` uses fill the scope's canvas. */
export function createCloseUpProjection(
  problem: PlottingProblem,
  solution: PlotSolution,
  step: CloseUpStep,
): PlotProjection {
  const pointsNm = listFramedPointsNm(problem, solution, step);
  const east = measureExtent(pointsNm.map(point => point.east));
  const north = measureExtent(pointsNm.map(point => point.north));
  const centerNm = { east: east.centerNm, north: north.centerNm };
  const { getPoint, unitsPerNm } = createRadarProjection(Math.max(east.radiusNm, north.radiusNm));
  return { unitsPerNm, getPoint: offsetNm => getPoint(subtractVectors(offsetNm, centerNm)) };
}
