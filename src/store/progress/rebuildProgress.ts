import { createRange } from '../../domain/arrays';
import { getDateMonth } from '../../domain/progress/activity';
import type { Attempt } from '../../domain/progress/attempt';
import { isUnansweredAttempt, type QuizSession } from '../../domain/progress/quizSession';
import { getLocalDate } from '../../domain/time';
import type { AppThunk } from '../createAppStore';
import { readEntries } from '../persistence/readEntries';
import { findKeyFormat, parseStorageKey, type StorageFormat } from '../persistence/storageFormat';
import {
  removeReadFailures,
  requestErasure,
  selectFailedKeys,
  type ReadFailure,
} from '../persistence/storageStatusSlice';
import { selectHasDeferredData, selectHasLockedData } from '../persistence/unloadedDataSelectors';
import type { RootState } from '../rootReducer';
import { activityFormat, addMissingActivity } from './activitySlice';
import {
  attemptArchiveFormat,
  recentAttemptsFormat,
  removeUnansweredAttempts,
} from './attemptLogSlices';
import { questionStatsFormat, recountAttempts } from './questionStatsSlice';
import { ATTEMPTS_PER_SHARD } from './recordAttempts';
import { addMissingStreakDays } from './streakSlice';

const LOG_FORMATS = [attemptArchiveFormat, recentAttemptsFormat];

/** Without `cause`, selects failures of any cause. */
function selectFailedFormatKeys(
  state: RootState,
  formats: StorageFormat[],
  cause?: ReadFailure['cause'],
): string[] {
  const keys = selectFailedKeys(state, failure => !cause || failure.cause === cause);
  return keys.filter(key => findKeyFormat(formats, key));
}

/** Reads no archived shard: each holds at least `ATTEMPTS_PER_SHARD` attempts. */
function areTotalsBelowLog({ questionStats, attemptArchive, recentAttempts }: RootState): boolean {
  const seenCount = Object.values(questionStats)
    .flatMap(statsById => Object.values(statsById))
    .reduce((sum, stat) => sum + stat.seenCount, 0);
  const archivedCount = Object.keys(attemptArchive).length * ATTEMPTS_PER_SHARD;
  return seenCount < archivedCount + recentAttempts.length;
}

function rebuildActivity(attempts: Attempt[]): AppThunk {
  return (dispatch, getState) => {
    const corruptKeys = selectFailedFormatKeys(getState(), [activityFormat], 'corrupt');
    const months = corruptKeys.map(key => parseStorageKey(key).shardId);
    if (months.length === 0) return;
    const dates = attempts.map(attempt => getLocalDate(attempt.answeredAtMs));
    dispatch(addMissingActivity(dates.filter(date => months.includes(getDateMonth(date)))));
  };
}

function selectLegacyExams({ quizHistory }: RootState): QuizSession[] {
  return Object.values(quizHistory)
    .flat()
    .filter(session => session.hasUnansweredAttempts);
}

/** Removes the unanswered items of release 1.0's exams from `attempts`, which is the whole log. */
function repairLegacyExams(attempts: Attempt[]): AppThunk {
  return (dispatch, getState) => {
    const exams = selectLegacyExams(getState());
    // With a locked key, only a part of the repair would be saved.
    if (exams.length === 0 || selectHasLockedData(getState(), 'progress')) return;

    const isRemoved = (attempt: Attempt) => exams.some(exam => isUnansweredAttempt(attempt, exam));
    const keptAttempts = attempts.filter(attempt => !isRemoved(attempt));
    const closedShards = createRange(Math.floor(keptAttempts.length / ATTEMPTS_PER_SHARD)).map(
      index => keptAttempts.slice(index * ATTEMPTS_PER_SHARD, (index + 1) * ATTEMPTS_PER_SHARD),
    );
    const openShard = keptAttempts.slice(closedShards.length * ATTEMPTS_PER_SHARD);
    const removedAttempts = attempts.filter(isRemoved);
    dispatch(removeUnansweredAttempts({ removedAttempts, closedShards, openShard }));
  };
}

function rebuildFromLog(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { recentAttempts, attemptArchive } = getState();
    const { entries } = await dispatch(readEntries(LOG_FORMATS));
    const state = getState();
    // An answer, a reset or a restore during the read has outdated `entries`.
    if (state.recentAttempts !== recentAttempts || state.attemptArchive !== attemptArchive) {
      return dispatch(rebuildFromLog());
    }
    const attempts = entries
      .flatMap(entry => entry.data as Attempt[])
      .sort((left, right) => left.answeredAtMs - right.answeredAtMs);
    dispatch(recountAttempts(attempts));
    dispatch(rebuildActivity(attempts));
    dispatch(repairLegacyExams(attempts));

    if (selectFailedFormatKeys(state, LOG_FORMATS).length > 0) return;
    // The whole log was counted, so the stored totals that failed to load are redundant.
    dispatch(removeReadFailures(selectFailedFormatKeys(state, [questionStatsFormat], 'corrupt')));
    const unreadableKeys = selectFailedFormatKeys(state, [questionStatsFormat], 'unreadable');
    if (unreadableKeys.length > 0) dispatch(requestErasure(unreadableKeys));
  };
}

/** Repairs derived progress: totals and activity from the attempt log, the streak from activity. */
export function rebuildProgress(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const failedKeys = selectFailedFormatKeys(getState(), [questionStatsFormat, activityFormat]);
    const hasLegacyExams = selectLegacyExams(getState()).length > 0;
    if (failedKeys.length > 0 || hasLegacyExams || areTotalsBelowLog(getState())) {
      await dispatch(rebuildFromLog());
    }
    // A streak rebuilt from the latest months alone could not be extended backwards.
    if (selectHasDeferredData(getState(), 'progress')) return;
    const today = getLocalDate(Date.now());
    const dates = Object.values(getState().activity).flatMap(Object.keys);
    dispatch(addMissingStreakDays(dates.filter(date => date <= today)));
  };
}
