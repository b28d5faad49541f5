import {
  fitProjection,
  getUncoveredBox,
  type Projection,
} from '../../../components/construction/fitProjection';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { listArcPoints } from '../../../domain/problems/shapes';
import { getMagnitude, subtractVectors, ZERO_VECTOR } from '../../../domain/radar/planeVector';
import type { SolvedPlot } from './usePlotText';

/** `aroundO` has room for W in every direction, so that the view does not give it away. */
export type PlotView = 'whole' | 'aroundO' | 'triangle';

/** Returns the projection in which the part of the scope that `view` names fills `area`. */
export function fitPlot(
  { problem, solution }: SolvedPlot,
  view: PlotView,
  area: PictureArea,
): Projection {
  const { pointONm, pointANm, pointWNm, newPointONm, actionPointNm } = solution;
  const triangle = [pointONm, pointANm, pointWNm, newPointONm, actionPointNm];
  const pointsByView = {
    triangle,
    whole: [...triangle, ...listArcPoints(ZERO_VECTOR, problem.requiredCpaNm)],
    aroundO: [
      pointANm,
      ...listArcPoints(pointONm, getMagnitude(subtractVectors(pointWNm, pointONm))),
    ],
  };
  return fitProjection(pointsByView[view], getUncoveredBox(area));
}
