import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { plottingProblemSchema, type PlottingProblem } from '../../domain/plotting/plottingProblem';
import type { AnswerTexts } from '../../domain/problems/answerFields';
import type { StorageFormat } from '../persistence/storageFormat';

export const PLOT_DRAFT_ID = 'plot';

function createStateSchema() {
  return z.object({
    problem: plottingProblemSchema.nullable(),
    /** The answers that were graded. Before that, the initial texts of the form. */
    answerTexts: z.record(z.string(), z.string()),
    isGraded: z.boolean(),
    /** False for an exercise that was graded in format version 1, which stores no lines. */
    hasConstruction: z.boolean(),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  problem: null,
  answerTexts: {},
  isGraded: false,
  hasConstruction: true,
};

/** The current exercise. What is drawn and typed for it is in the draft `PLOT_DRAFT_ID`. */
export const plottingSlice = createSlice({
  name: 'plotting',
  initialState,
  reducers: {
    startPlot(_state, { payload: problem }: PayloadAction<PlottingProblem>) {
      return { ...initialState, problem };
    },
    markPlotGraded(state, { payload: answerTexts }: PayloadAction<AnswerTexts>) {
      state.answerTexts = answerTexts;
      state.isGraded = true;
    },
  },
});

export const { startPlot, markPlotGraded } = plottingSlice.actions;

function flattenDraft(data: unknown) {
  const version1Schema = z.looseObject({
    draft: z.object({ texts: z.record(z.string(), z.string()), aspectSide: z.string().nullable() }),
  });
  const { draft, ...exercise } = version1Schema.parse(data);
  return {
    ...exercise,
    answerTexts: { ...draft.texts, 'aspectDeg.side': draft.aspectSide ?? '' },
    hasConstruction: !exercise.isGraded,
  };
}

export const plottingFormat: StorageFormat = {
  sliceName: plottingSlice.name,
  dataKind: 'progress',
  layout: 'single',
  startUpValueCount: 0,
  version: 2,
  getSchema: createStateSchema,
  migrations: { 1: flattenDraft },
};
