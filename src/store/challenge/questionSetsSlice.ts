import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  questionSetSchema,
  savedQuestionSetSchema,
  type QuestionSet,
  type SavedQuestionSet,
} from '../../domain/challenge/questionSet';
import type { StorageFormat } from '../persistence/storageFormat';
import { saveClassReport } from './classReportsSlice';

function createStateSchema() {
  return z.object({
    /** The set being prepared. Null until the host first changes it. */
    draft: questionSetSchema.nullable(),
    /** Newest first, with unique names. */
    savedSets: z.array(savedQuestionSetSchema),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = { draft: null, savedSets: [] };

export const questionSetsSlice = createSlice({
  name: 'questionSets',
  initialState,
  reducers: {
    setDraftQuestionSet(state, { payload }: PayloadAction<QuestionSet>) {
      const { selection, questionIds, secondsPerQuestion } = payload;
      state.draft = { selection, questionIds, secondsPerQuestion };
    },
    /** Replaces a set of the same name. */
    saveQuestionSet(state, { payload: set }: PayloadAction<SavedQuestionSet>) {
      state.savedSets = [set, ...state.savedSets.filter(({ name }) => name !== set.name)];
    },
    deleteQuestionSet(state, { payload: setName }: PayloadAction<string>) {
      state.savedSets = state.savedSets.filter(({ name }) => name !== setName);
    },
  },
  // A draft that has been played is discarded, so that the next challenge does not repeat it.
  extraReducers: builder =>
    builder.addCase(saveClassReport, (state, { payload: { results } }) => {
      if (state.draft?.questionIds[0] === results.questions[0]?.questionId) state.draft = null;
    }),
});

export const { setDraftQuestionSet, saveQuestionSet, deleteQuestionSet } =
  questionSetsSlice.actions;

export const questionSetsFormat: StorageFormat = {
  sliceName: questionSetsSlice.name,
  dataKind: 'classes',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
