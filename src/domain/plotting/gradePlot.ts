import { normalizeSignedAngle } from '../geodesy/angles';
import type { Score } from '../progress/score';

export const PLOT_QUANTITIES = [
  'cpaNm',
  'tcpaMinutes',
  'targetCourseDeg',
  'targetSpeedKn',
  'aspectDeg',
  'newCourseDeg',
] as const;

export type PlotQuantity = (typeof PLOT_QUANTITIES)[number];
/** `aspectDeg` is positive for green and negative for red. */
export type PlotAnswers = Record<PlotQuantity, number>;

export const PLOT_TOLERANCES: PlotAnswers = {
  cpaNm: 0.2,
  tcpaMinutes: 2,
  targetCourseDeg: 5,
  targetSpeedKn: 1,
  aspectDeg: 5,
  newCourseDeg: 5,
};

const FRACTION_DIGIT_COUNTS: PlotAnswers = {
  cpaNm: 1,
  tcpaMinutes: 0,
  targetCourseDeg: 0,
  targetSpeedKn: 1,
  aspectDeg: 0,
  newCourseDeg: 0,
};

const ANGLE_QUANTITIES: PlotQuantity[] = ['targetCourseDeg', 'aspectDeg', 'newCourseDeg'];
const FLOATING_POINT_MARGIN = 1e-9;

/** Rounds one quantity of `solution` to the precision of a plot on paper. */
export function getExpectedAnswer(quantity: PlotQuantity, solution: PlotAnswers): number {
  return Number(solution[quantity].toFixed(FRACTION_DIGIT_COUNTS[quantity]));
}

/** Compares with the solution as it is displayed, so that the cadet can check the verdict. */
export function isAnswerCorrect(
  quantity: PlotQuantity,
  answers: PlotAnswers,
  solution: PlotAnswers,
): boolean {
  const difference = answers[quantity] - getExpectedAnswer(quantity, solution);
  const error = ANGLE_QUANTITIES.includes(quantity) ? normalizeSignedAngle(difference) : difference;
  return Math.abs(error) <= PLOT_TOLERANCES[quantity] + FLOATING_POINT_MARGIN;
}

export function gradePlot(answers: PlotAnswers, solution: PlotAnswers): Score {
  return {
    correctCount: PLOT_QUANTITIES.filter(quantity => isAnswerCorrect(quantity, answers, solution))
      .length,
    totalCount: PLOT_QUANTITIES.length,
  };
}
