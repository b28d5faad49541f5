import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  chapterProgressSchema,
  type ChapterProgress,
  type ReadingProgress,
} from '../../domain/books/readingProgress';
import type { StorageFormat } from '../persistence/storageFormat';
import { migrateReadingProgressV1 } from './migrateReadingProgress';

type ProgressUpdate = ChapterProgress & { chapterId: string };

export const readingProgressSlice = createSlice({
  name: 'readingProgress',
  initialState: {} as ReadingProgress,
  reducers: {
    saveChapterProgress: {
      prepare: (update: Omit<ProgressUpdate, 'readAtMs'>) => ({
        payload: { ...update, readAtMs: Date.now() },
      }),
      reducer(state, { payload: { chapterId, ...progress } }: PayloadAction<ProgressUpdate>) {
        const isFinished = state[chapterId]?.readFraction === 1;
        state[chapterId] = isFinished ? { ...progress, readFraction: 1 } : progress;
      },
    },
  },
});

export const { saveChapterProgress } = readingProgressSlice.actions;

export const readingProgressFormat: StorageFormat = {
  sliceName: readingProgressSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 2,
  schema: z.record(z.string(), chapterProgressSchema),
  migrations: { 1: migrateReadingProgressV1 },
};
