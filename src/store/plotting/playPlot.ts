import { generateProblem } from '../../domain/plotting/generateProblem';
import { gradePlot } from '../../domain/plotting/gradePlot';
import { readPlotAnswers, type PlotTexts } from '../../domain/plotting/plotFields';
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

/** Grades and records the current exercise once, if its answers are complete. */
export function submitPlot(answerTexts: PlotTexts): AppThunk {
  return (dispatch, getState) => {
    const { problem, isGraded } = getState().plotting;
    const solution = problem && solvePlot(problem);
    const answers = readPlotAnswers(answerTexts);
    if (isGraded || !solution || !answers) return;
    dispatch(markPlotGraded(answerTexts));
    dispatch(discardDraft(PLOT_DRAFT_ID));
    dispatch(
      recordTrainerResult({
        trainer: 'plotting',
        itemId: solution.lawfulTurn.sector,
        ...gradePlot(answers, solution),
      }),
    );
  };
}
