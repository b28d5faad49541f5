import { generateProblem } from '../../domain/plotting/generateProblem';
import { gradePlot } from '../../domain/plotting/gradePlot';
import { parsePlotDraft } from '../../domain/plotting/plotDraft';
import { solvePlot } from '../../domain/plotting/solvePlot';
import type { AppThunk } from '../createAppStore';
import { recordTrainerResult } from '../progress/recordTrainerResult';
import { markPlotGraded, startPlot } from './plottingSlice';

export function startRandomPlot(): AppThunk {
  return dispatch => {
    dispatch(startPlot(generateProblem(Math.random)));
  };
}

/** Grades and records the current exercise once, if its answers are complete. */
export function submitPlot(): AppThunk {
  return (dispatch, getState) => {
    const { problem, draft, isGraded } = getState().plotting;
    const solution = problem && solvePlot(problem);
    const answers = parsePlotDraft(draft);
    if (isGraded || !solution || !answers) return;
    dispatch(markPlotGraded());
    dispatch(
      recordTrainerResult({
        trainer: 'plotting',
        itemId: solution.lawfulTurn.sector,
        ...gradePlot(answers, solution),
      }),
    );
  };
}
