import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { CardSchedule, CardSchedules } from '../../domain/flashcards/cardSchedule';
import { cardScheduleSchema } from '../../domain/flashcards/cardScheduleSchema';
import type { Flashcard } from '../../domain/flashcards/deck';
import type { StorageFormat } from '../persistence/storageFormat';

export const cardSchedulesSlice = createSlice({
  name: 'cardSchedules',
  initialState: {} as CardSchedules,
  reducers: {
    saveCardSchedule(state, action: PayloadAction<{ card: Flashcard; schedule: CardSchedule }>) {
      const { card, schedule } = action.payload;
      (state[card.deckId] ??= {})[card.id] = schedule;
    },
  },
});

export const { saveCardSchedule } = cardSchedulesSlice.actions;

export const cardSchedulesFormat: StorageFormat = {
  sliceName: cardSchedulesSlice.name,
  dataKind: 'progress',
  layout: 'sharded',
  version: 1,
  getSchema: () => z.compile(z.record(z.string(), cardScheduleSchema)),
};
