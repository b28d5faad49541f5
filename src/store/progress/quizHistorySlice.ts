import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { examFormatCatalog } from '../../catalog/questions';
import { quizSessionSchema, type QuizSession } from '../../domain/progress/quizSession';
import type { StorageFormat } from '../persistence/storageFormat';

/** Finished quizzes by their UTC month, YYYY-MM. */
export const quizHistorySlice = createSlice({
  name: 'quizHistory',
  initialState: {} as Record<string, QuizSession[]>,
  reducers: {
    addQuizSession(state, { payload: session }: PayloadAction<QuizSession>) {
      const month = new Date(session.finishedAtMs).toISOString().slice(0, 'YYYY-MM'.length);
      (state[month] ??= []).push(session);
    },
  },
});

export const { addQuizSession } = quizHistorySlice.actions;

/** Stats throws for an unknown format, which a backup restored by release 1.0 can have stored. */
function hasKnownFormat({ config }: QuizSession): boolean {
  return config.mode !== 'exam' || examFormatCatalog.findById(config.formatId) !== undefined;
}

export const quizHistoryFormat: StorageFormat = {
  sliceName: quizHistorySlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 2,
  migrations: { 1: sessions => sessions },
  schema: z.array(quizSessionSchema.refine(hasKnownFormat)),
};
