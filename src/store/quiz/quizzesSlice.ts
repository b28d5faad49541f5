import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Quiz } from '../../domain/quiz/quiz';
import { quizSchema } from '../../domain/quiz/quizSchema';
import { applyClockRollback } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';

/** Quizzes in progress, and the latest finished ones for review, by id. */
export const quizzesSlice = createSlice({
  name: 'quizzes',
  initialState: {} as Record<string, Quiz>,
  reducers: {
    saveQuiz(state, { payload: quiz }: PayloadAction<Quiz>) {
      state[quiz.id] = quiz;
    },
    removeQuiz(state, { payload: quizId }: PayloadAction<string>) {
      delete state[quizId];
    },
    markResultShown(state, { payload: quizId }: PayloadAction<string>) {
      const quiz = state[quizId];
      if (quiz) quiz.isResultPending = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(applyClockRollback, (state, { payload: { rollbackMs } }) => {
      for (const quiz of Object.values(state)) {
        if (quiz.deadlineMs === null) continue;
        quiz.startedAtMs -= rollbackMs;
        quiz.deadlineMs -= rollbackMs;
      }
    }),
});

export const { saveQuiz, removeQuiz, markResultShown } = quizzesSlice.actions;

export const quizzesFormat: StorageFormat = {
  sliceName: quizzesSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 2,
  getSchema: () => z.compile(quizSchema),
  migrations: { 1: quiz => Object.assign({ isResultPending: false }, quiz) },
};
