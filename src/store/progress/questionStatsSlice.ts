import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  applyAttempt,
  getQuestionStat,
  questionStatSchema,
  type QuestionStats,
} from '../../domain/progress/questionStats';
import { getQuestionSubject } from '../../domain/quiz/question';
import type { StorageFormat } from '../persistence/storageFormat';
import { appendAttempts } from './attemptLogSlices';

export const questionStatsSlice = createSlice({
  name: 'questionStats',
  initialState: {} as QuestionStats,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(appendAttempts, (state, { payload: attempts }) => {
      for (const attempt of attempts) {
        const { questionId } = attempt;
        const subjectStats = (state[getQuestionSubject(questionId)] ??= {});
        subjectStats[questionId] = applyAttempt(getQuestionStat(state, questionId), attempt);
      }
    }),
});

export const questionStatsFormat: StorageFormat = {
  sliceName: questionStatsSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  schema: z.record(z.string(), questionStatSchema),
};
