import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { PlotQuantity } from '../../domain/plotting/gradePlot';
import { plotDraftSchema } from '../../domain/plotting/plotDraft';
import {
  plottingProblemSchema,
  type PlottingProblem,
  type Side,
} from '../../domain/plotting/plottingProblem';
import type { StorageFormat } from '../persistence/storageFormat';

const plottingSchema = z.object({
  problem: plottingProblemSchema.nullable(),
  draft: plotDraftSchema,
  isGraded: z.boolean(),
});

const initialState: z.infer<typeof plottingSchema> = {
  problem: null,
  draft: { texts: {}, aspectSide: null },
  isGraded: false,
};

/** The current exercise. It is stored because the phone may sleep during a plot on paper. */
export const plottingSlice = createSlice({
  name: 'plotting',
  initialState,
  reducers: {
    startPlot(_state, { payload: problem }: PayloadAction<PlottingProblem>) {
      return { ...initialState, problem };
    },
    setPlotAnswer(state, { payload }: PayloadAction<{ quantity: PlotQuantity; text: string }>) {
      state.draft.texts[payload.quantity] = payload.text;
    },
    setAspectSide(state, { payload: side }: PayloadAction<Side>) {
      state.draft.aspectSide = side;
    },
    markPlotGraded(state) {
      state.isGraded = true;
    },
  },
});

export const { startPlot, setPlotAnswer, setAspectSide, markPlotGraded } = plottingSlice.actions;

export const plottingFormat: StorageFormat = {
  sliceName: plottingSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 1,
  schema: plottingSchema,
};
