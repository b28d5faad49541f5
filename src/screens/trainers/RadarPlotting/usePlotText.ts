import { getItemAt } from '../../../domain/arrays';
import { RING_INTERVAL_NM } from '../../../domain/plotting/generateProblem';
import { listPlotAnswers, type PlotAnswerName } from '../../../domain/plotting/plotAnswers';
import { formatSideLength } from '../../../domain/plotting/plotSteps';
import {
  ACTION_DELAY_MINUTES,
  formatPlotTime,
  PLOT_DURATION_MINUTES,
  type PlottingProblem,
} from '../../../domain/plotting/plottingProblem';
import type { PlotSolution } from '../../../domain/plotting/solvePlot';
import { describeKnots, describeMiles, formatTrueBearing } from '../../../domain/problems/phrase';
import { getDirectionDeg, getMagnitude } from '../../../domain/radar/planeVector';
import { formatBearing, formatDecimal } from '../../../domain/text/formatNumbers';
import { useTranslation } from '../../../i18n/useTranslation';
import { useProblemText } from '../shared/problemFrame/useProblemText';

export interface SolvedPlot {
  problem: PlottingProblem;
  solution: PlotSolution;
}

export const SECTOR_CITATIONS = { forward: 'Rule 19(d)(i)', abaft: 'Rule 19(d)(ii)' };

/** Returns an exercise's `givens`, its labels, and the `figures` that its messages interpolate. */
export function usePlotText({ problem, solution }: SolvedPlot) {
  const { t } = useTranslation('plotting');
  const { formatPhrase, formatAnswer } = useProblemText();
  const { pointONm, pointANm, pointWNm, actionPointNm } = solution;

  function formatSolution(name: PlotAnswerName): string {
    const { expected, format } = getItemAt(listPlotAnswers(solution, [name]), 0);
    return formatAnswer(expected, format);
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
    reciprocalBearing: formatBearing(getDirectionDeg(pointANm) + 180),
    actionBearing: formatBearing(getDirectionDeg(actionPointNm)),
    actionRangeNm: formatDecimal(getMagnitude(actionPointNm), 1),
    alteration: t(`alteration.${solution.lawfulTurn.side}`, {
      value: formatDecimal(Math.abs(solution.alterationDeg), 0),
    }),
    cpa: formatSolution('cpaNm'),
    targetCourse: formatSolution('targetCourseDeg'),
    aspect: formatSolution('aspectDeg'),
    newCourse: formatSolution('newCourseDeg'),
  };
  const givens = [
    { label: t('ownCourse'), value: formatTrueBearing(problem.ownCourseDeg) },
    { label: t('ownSpeed'), value: formatPhrase(describeKnots(problem.ownSpeedKn)) },
    { label: t('requiredCpa'), value: formatPhrase(describeMiles(problem.requiredCpaNm)) },
  ];
  return { figures, givens, getLabel: (name: PlotAnswerName) => t(`quantity.${name}`, figures) };
}
