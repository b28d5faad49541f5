import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { CardSchedule } from '../../domain/flashcards/cardSchedule';
import { cardScheduleSchema } from '../../domain/flashcards/cardScheduleSchema';
import type { Language } from '../../domain/language';
import type { RecallSchedules } from '../../domain/rules/recall/recallQueue';
import type { StorageFormat } from '../persistence/storageFormat';

/** The schedules of "Learn by heart". Each language has its own. */
export const recallSchedulesSlice = createSlice({
  name: 'recallSchedules',
  initialState: {} as Partial<Record<Language, RecallSchedules>>,
  reducers: {
    saveRecallSchedule(
      state,
      action: PayloadAction<{ language: Language; cardId: string; schedule: CardSchedule }>,
    ) {
      const { language, cardId, schedule } = action.payload;
      (state[language] ??= {})[cardId] = schedule;
    },
  },
});

export const { saveRecallSchedule } = recallSchedulesSlice.actions;

export const recallSchedulesFormat: StorageFormat = {
  sliceName: recallSchedulesSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  getSchema: () => z.compile(z.record(z.string(), cardScheduleSchema)),
};
