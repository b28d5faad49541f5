import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { chapterCatalog } from '../../catalog/books';
import { examFormatCatalog } from '../../catalog/questions';
import { ruleHeadingCatalog } from '../../catalog/rules';
import type { DailyPlan, PlanStep } from '../../domain/progress/plan/dailyPlan';
import { dailyPlanSchema } from '../../domain/progress/plan/dailyPlanSchema';
import type { StorageFormat } from '../persistence/storageFormat';

const initialState: { plan: DailyPlan | null } = { plan: null };

/** Holds the latest day's plan from its first activity, so that progress does not change its steps. */
export const dailyPlanSlice = createSlice({
  name: 'dailyPlan',
  initialState,
  reducers: {
    saveDailyPlan: (_state, { payload: plan }: PayloadAction<DailyPlan>) => ({ plan }),
  },
});

export const { saveDailyPlan } = dailyPlanSlice.actions;

function hasKnownContent({ task }: PlanStep): boolean {
  if (task.kind === 'rules') return task.ruleIds.every(id => ruleHeadingCatalog.findById(id));
  if (task.kind === 'chapters') return task.chapterIds.every(id => chapterCatalog.findById(id));
  if (task.kind === 'recall') return ruleHeadingCatalog.findById(task.ruleId) !== undefined;
  return task.kind !== 'mock' || examFormatCatalog.findById(task.formatId) !== undefined;
}

export const dailyPlanFormat: StorageFormat = {
  sliceName: dailyPlanSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 1,
  // An unusable plan is dropped, because it can be rebuilt.
  getSchema: () =>
    z.object({
      plan: dailyPlanSchema
        .refine(plan => plan.steps.every(hasKnownContent))
        .nullable()
        .catch(null),
    }),
};
