import { useTranslation } from 'react-i18next';
import { RING_INTERVAL_NM } from '../../../domain/plotting/generateProblem';
import { getExpectedAnswer, type PlotQuantity } from '../../../domain/plotting/gradePlot';
import {
  ACTION_DELAY_MINUTES,
  formatPlotTime,
  getSide,
  PLOT_DURATION_MINUTES,
  type PlottingProblem,
} from '../../../domain/plotting/plottingProblem';
import type { PlotSolution } from '../../../domain/plotting/solvePlot';
import {
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  type PlaneVector,
} from '../../../domain/radar/planeVector';
import { formatBearing, formatDecimal } from '../../../domain/text/formatNumbers';

export interface SolvedProblem {
  problem: PlottingProblem;
  solution: PlotSolution;
}

export const QUANTITY_UNITS = {
  cpaNm: 'nm',
  tcpaMinutes: 'minutes',
  targetCourseDeg: 'deg',
  targetSpeedKn: 'kn',
  aspectDeg: 'deg',
  newCourseDeg: 'deg',
} as const;

export const SECTOR_CITATIONS = { forward: 'Rule 19(d)(i)', abaft: 'Rule 19(d)(ii)' };

function formatSideLength(startNm: PlaneVector, endNm: PlaneVector): string {
  return formatDecimal(getMagnitude(subtractVectors(endNm, startNm)), 2);
}

/** Returns the formatters of an exercise, and the `figures` that its messages interpolate. */
export function usePlotText({ problem, solution }: SolvedProblem) {
  const { t } = useTranslation('plotting');
  const { pointONm, pointANm, pointWNm, actionPointNm } = solution;

  function formatQuantity(quantity: PlotQuantity, value: number): string {
    if (quantity === 'aspectDeg') {
      return t(value % 180 === 0 ? 'value.deg' : `aspect.${getSide(value)}`, {
        value: Math.abs(value),
      });
    }
    const unit = QUANTITY_UNITS[quantity];
    return unit === 'deg' && Number.isInteger(value)
      ? formatBearing(value)
      : t(`value.${unit}`, { value });
  }

  function formatSolution(quantity: PlotQuantity): string {
    return formatQuantity(quantity, getExpectedAnswer(quantity, solution));
  }

  const figures = {
    firstTime: formatPlotTime(problem, 0),
    lastTime: formatPlotTime(problem, PLOT_DURATION_MINUTES),
    actionTime: formatPlotTime(problem, PLOT_DURATION_MINUTES + ACTION_DELAY_MINUTES),
    cpaTime: formatPlotTime(problem, PLOT_DURATION_MINUTES + solution.tcpaMinutes),
    ringIntervalNm: RING_INTERVAL_NM,
    requiredCpaNm: formatDecimal(problem.requiredCpaNm, 1),
    ownCourse: formatBearing(problem.ownCourseDeg),
    ownRunNm: formatSideLength(pointWNm, pointONm),
    relativeRunNm: formatSideLength(pointONm, pointANm),
    relativeSpeedKn: formatDecimal(solution.relativeSpeedKn, 1),
    remainingRunNm: formatSideLength(pointANm, solution.cpaPointNm),
    targetRunNm: formatSideLength(pointWNm, pointANm),
    reciprocalBearing: formatBearing(getDirectionDeg(pointANm) + 180),
    actionBearing: formatBearing(getDirectionDeg(actionPointNm)),
    actionRangeNm: formatDecimal(getMagnitude(actionPointNm), 1),
    alteration: t(`alteration.${solution.lawfulTurn.side}`, {
      value: formatDecimal(Math.abs(solution.alterationDeg), 0),
    }),
    cpa: formatSolution('cpaNm'),
    tcpa: formatSolution('tcpaMinutes'),
    targetCourse: formatSolution('targetCourseDeg'),
    targetSpeed: formatSolution('targetSpeedKn'),
    aspect: formatSolution('aspectDeg'),
    newCourse: formatSolution('newCourseDeg'),
  };
  return { formatQuantity, formatSolution, figures };
}
