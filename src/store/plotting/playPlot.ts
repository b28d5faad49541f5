import { generateProblem } from '../../domain/plotting/generateProblem';
import { findIncompleteStage, gradePlot } from '../../domain/plotting/gradePlot';
import type { PlotStage } from '../../domain/plotting/plotAnswers';
import { solvePlot } from '../../domain/plotting/solvePlot';
import type { AppThunk } from '../createAppStore';
import { discardDraft } from '../drafts/draftsSlice';
import { recordTrainerResult } from '../progress/recordTrainerResult';
import { markPlotGraded, PLOT_DRAFT_ID, startPlot } from './plottingSlice';

export function startRandomPlot(): AppThunk {
  return dispatch => {
    dispatch(discardDraft(PLOT_DRAFT_ID));
    dispatch(startPlot(generateProblem(Math.random)));
  };
}

/** Grades and records the current exercise once. If a figure is missing, returns its stage instead. */
export function submitPlot(): AppThunk<PlotStage | undefined> {
  return (dispatch, getState) => {
    const { plotting, drafts } = getState();
    const { problem, isGraded } = plotting;
    const solution = problem && solvePlot(problem);
    if (isGraded || !solution) return undefined;
    const answerTexts = { ...plotting.answerTexts, ...drafts[PLOT_DRAFT_ID] };
    const incompleteStage = findIncompleteStage(solution, answerTexts);
    if (incompleteStage) return incompleteStage;

    dispatch(markPlotGraded(answerTexts));
    dispatch(discardDraft(PLOT_DRAFT_ID));
    dispatch(
      recordTrainerResult({
        trainer: 'plotting',
        itemId: solution.lawfulTurn.sector,
        ...gradePlot(problem, solution, answerTexts).score,
      }),
    );
    return undefined;
  };
}
