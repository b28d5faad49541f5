import { normalizeSignedAngle } from '../geodesy/angles';
import { areAnswersComplete, readAnswer, type AnswerTexts } from '../problems/answerFields';
import {
  combineVerdicts,
  gradeAnswer,
  gradeProblem,
  scoreVerdicts,
} from '../problems/gradeProblem';
import {
  listPlotAnswers,
  PLOT_STAGES,
  TYPED_NAMES,
  type PlotAnswerName,
  type PlotStage,
} from './plotAnswers';
import { listPlotSteps } from './plotSteps';
import { getSide, type PlottingProblem } from './plottingProblem';
import type { PlotSolution } from './solvePlot';

/** Gives one mark for each typed figure and, if `hasConstruction`, for the line of each stage. */
export function gradePlot(
  problem: PlottingProblem,
  solution: PlotSolution,
  texts: AnswerTexts,
  hasConstruction = true,
) {
  const listVerdicts = (names: readonly PlotAnswerName[]) =>
    listPlotAnswers(solution, names).map(answer => gradeAnswer(answer, readAnswer(answer, texts)));
  const drawnStages: readonly PlotStage[] = hasConstruction ? PLOT_STAGES : [];
  const gradedNames = [...TYPED_NAMES, ...drawnStages.flatMap(stage => stage.drawnNames)];
  const steps = listPlotSteps(problem, solution).map(step => ({
    ...step,
    answers: step.answers?.filter(({ name }) => gradedNames.includes(name)),
  }));
  const grade = gradeProblem(steps, texts);
  const drawings = drawnStages.map(stage => ({
    stage,
    verdict: combineVerdicts(listVerdicts(stage.drawnNames)) ?? 'unanswered',
  }));
  const alterationDeg = normalizeSignedAngle(
    (grade.values.newCourseDeg ?? problem.ownCourseDeg) - problem.ownCourseDeg,
  );
  return {
    ...grade,
    drawings,
    score: scoreVerdicts([
      ...listVerdicts(TYPED_NAMES),
      ...drawings.map(drawing => drawing.verdict),
    ]),
    isTurnUnlawful:
      alterationDeg % 180 !== 0 && getSide(alterationDeg) !== solution.lawfulTurn.side,
  };
}

export type PlotGrade = ReturnType<typeof gradePlot>;

/** Returns the first stage with a missing or invalid figure. A drawing can be left out. */
export function findIncompleteStage(
  solution: PlotSolution,
  texts: AnswerTexts,
): PlotStage | undefined {
  return PLOT_STAGES.find(
    stage => !areAnswersComplete(listPlotAnswers(solution, stage.typedNames), texts),
  );
}
