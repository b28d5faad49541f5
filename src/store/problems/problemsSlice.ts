import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { paperSchema, type Paper } from '../../domain/problems/paper';
import {
  exerciseSchema,
  problemLevelSchema,
  type Exercise,
  type ProblemLevel,
} from '../../domain/problems/problemKinds';
import { applyClockRollback } from '../clock/clockSlice';
import type { StorageFormat } from '../persistence/storageFormat';

export const PAPER_DRAFT_ID = 'problemPaper';

type ExerciseSlot = Pick<Exercise, 'kind' | 'level'>;

function getExerciseKey({ kind, level }: ExerciseSlot): string {
  return `${kind}-${level}`;
}

export function getExerciseDraftId(slot: ExerciseSlot): string {
  return `problem/${getExerciseKey(slot)}`;
}

export function getPaperDraftId(exerciseIndex: number): string {
  return `${PAPER_DRAFT_ID}/${exerciseIndex}`;
}

function createStateSchema() {
  return z.object({
    level: problemLevelSchema,
    /** The latest practice problem of each kind and level, by `getExerciseKey`. */
    exercises: z.record(z.string(), exerciseSchema),
    /** The open paper, or else the last finished one. */
    paper: paperSchema.nullable(),
  });
}

const initialState: z.infer<ReturnType<typeof createStateSchema>> = {
  level: 1,
  exercises: {},
  paper: null,
};

export const problemsSlice = createSlice({
  name: 'problems',
  initialState,
  reducers: {
    setProblemLevel(state, { payload: level }: PayloadAction<ProblemLevel>) {
      state.level = level;
    },
    saveExercise(state, { payload: exercise }: PayloadAction<Exercise>) {
      state.exercises[getExerciseKey(exercise)] = exercise;
    },
    savePaper(state, { payload: paper }: PayloadAction<Paper>) {
      state.paper = paper;
    },
    showPaperProblem({ paper }, { payload: index }: PayloadAction<number>) {
      if (paper?.exercises[index]) paper.currentIndex = index;
    },
  },
  extraReducers(builder) {
    builder.addCase(applyClockRollback, ({ paper }, { payload: { rollbackMs } }) => {
      if (paper?.finishedAtMs !== null) return;
      paper.startedAtMs -= rollbackMs;
      paper.deadlineMs -= rollbackMs;
    });
  },
  selectors: {
    selectOpenPaper: ({ paper }) => (paper?.finishedAtMs === null ? paper : undefined),
    /** Returns the practice problem of `kind` at the chosen level. */
    selectExercise: ({ exercises, level }, kind: Exercise['kind']) =>
      exercises[getExerciseKey({ kind, level })],
  },
});

export const { setProblemLevel, saveExercise, savePaper, showPaperProblem } = problemsSlice.actions;
export const { selectOpenPaper, selectExercise } = problemsSlice.selectors;

export const problemsFormat: StorageFormat = {
  sliceName: problemsSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 1,
  getSchema: createStateSchema,
};
