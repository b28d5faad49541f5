import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { examFormatCatalog } from '../../catalog/questions';
import { quizSessionSchema, type QuizSession } from '../../domain/progress/quizSession';
import type { StorageFormat } from '../persistence/storageFormat';
import { removeUnansweredAttempts } from './attemptLogSlices';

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
  extraReducers: builder =>
    builder.addCase(removeUnansweredAttempts, state => {
      for (const session of Object.values(state).flat()) delete session.hasUnansweredAttempts;
    }),
});

export const { addQuizSession } = quizHistorySlice.actions;

/** Stats throws for an unknown format, which a backup restored by release 1.0 can have stored. */
function hasKnownFormat({ config }: QuizSession): boolean {
  return config.mode !== 'exam' || examFormatCatalog.findById(config.formatId) !== undefined;
}

/** `session` is not validated yet. */
function markLegacyExam(session: Partial<QuizSession> | null) {
  return session?.config?.mode === 'exam' ? { ...session, hasUnansweredAttempts: true } : session;
}

export const quizHistoryFormat: StorageFormat = {
  sliceName: quizHistorySlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  // Today's plan depends on the last seven days.
  startUpValueCount: 2,
  version: 2,
  migrations: { 1: sessions => (sessions as QuizSession[]).map(markLegacyExam) },
  getSchema: () => z.array(quizSessionSchema.refine(hasKnownFormat)),
};
