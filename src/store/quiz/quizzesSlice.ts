import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { quizSchema, type Quiz } from '../../domain/quiz/quiz';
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
  },
});

export const { saveQuiz, removeQuiz } = quizzesSlice.actions;

export const quizzesFormat: StorageFormat = {
  sliceName: quizzesSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  schema: quizSchema,
};
