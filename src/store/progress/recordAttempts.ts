import type { Attempt } from '../../domain/progress/attempt';
import type { AppThunk } from '../createAppStore';
import { appendAttempts, archiveAttempts } from './attemptLogSlices';

export const ATTEMPTS_PER_SHARD = 200;

/** Adds `attempts` to the log and to the running totals. */
export function recordAttempts(attempts: Attempt[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(appendAttempts(attempts));
    const { recentAttempts } = getState();
    if (recentAttempts.length >= ATTEMPTS_PER_SHARD) dispatch(archiveAttempts(recentAttempts));
  };
}
