import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Attempt } from '../../domain/progress/attempt';
import {
  applyAttempt,
  getQuestionStat,
  type QuestionStats,
} from '../../domain/progress/questionStats';
import { questionStatSchema } from '../../domain/progress/questionStatsSchema';
import { getQuestionSubject } from '../../domain/quiz/question';
import type { StorageFormat } from '../persistence/storageFormat';
import { appendAttempts, removeUnansweredAttempts } from './attemptLogSlices';

function countAttempts(stats: QuestionStats, attempts: Attempt[]): void {
  for (const attempt of attempts) {
    const { questionId } = attempt;
    const subjectStats = (stats[getQuestionSubject(questionId)] ??= {});
    subjectStats[questionId] = applyAttempt(getQuestionStat(stats, questionId), attempt);
  }
}

export const questionStatsSlice = createSlice({
  name: 'questionStats',
  initialState: {} as QuestionStats,
  reducers: {
    /** Takes the whole log, oldest first. It lowers no total, since the log can be damaged too. */
    recountAttempts(state, { payload: attempts }: PayloadAction<Attempt[]>) {
      const recountedStats: QuestionStats = {};
      countAttempts(recountedStats, attempts);
      for (const [subject, statsById] of Object.entries(recountedStats)) {
        for (const [questionId, stat] of Object.entries(statsById)) {
          if (stat.seenCount <= getQuestionStat(state, questionId).seenCount) continue;
          (state[subject] ??= {})[questionId] = stat;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(appendAttempts, (state, action) => countAttempts(state, action.payload))
      .addCase(removeUnansweredAttempts, (state, { payload }) => {
        const questionIds = new Set(payload.removedAttempts.map(attempt => attempt.questionId));
        for (const questionId of questionIds)
          delete state[getQuestionSubject(questionId)]?.[questionId];
        const attempts = [...payload.closedShards.flat(), ...payload.openShard];
        countAttempts(
          state,
          attempts.filter(attempt => questionIds.has(attempt.questionId)),
        );
        for (const [subject, statsById] of Object.entries(state)) {
          if (Object.keys(statsById).length === 0) delete state[subject];
        }
      }),
});

export const { recountAttempts } = questionStatsSlice.actions;

export const questionStatsFormat: StorageFormat = {
  sliceName: questionStatsSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  getSchema: () => z.compile(z.record(z.string(), questionStatSchema)),
};
