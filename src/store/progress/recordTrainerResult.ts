import type { TrainerResult } from '../../domain/progress/trainerStats';
import type { AppThunk } from '../createAppStore';
import { recordActivity } from './streakSlice';
import { addTrainerResult } from './trainerStatsSlice';

/** Records one finished exercise. It counts as one activity, and stays out of quiz accuracy. */
export function recordTrainerResult(result: TrainerResult): AppThunk {
  return dispatch => {
    const finishedAtMs = Date.now();
    dispatch(addTrainerResult({ ...result, finishedAtMs }));
    dispatch(recordActivity(finishedAtMs));
  };
}
