import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { CHAPTER_START } from '../../domain/books/readingPosition';
import type { ChapterProgress, ReadingProgress } from '../../domain/books/readingProgress';
import { chapterProgressSchema } from '../../domain/books/readingProgressSchema';
import {
  addReadRange,
  computeReadFraction,
  createReadRanges,
  type ReadRange,
} from '../../domain/books/readRanges';
import type { StorageFormat } from '../persistence/storageFormat';
import { migrateReadingProgressV1 } from './migrateReadingProgress';

interface ProgressUpdate extends Pick<ChapterProgress, 'position' | 'readAtMs'> {
  chapterId: string;
  addedRanges: ReadRange[];
}

export const readingProgressSlice = createSlice({
  name: 'readingProgress',
  initialState: {} as ReadingProgress,
  reducers: {
    saveChapterProgress: {
      prepare: (update: Omit<ProgressUpdate, 'readAtMs'>) => ({
        payload: { ...update, readAtMs: Date.now() },
      }),
      reducer(state, { payload }: PayloadAction<ProgressUpdate>) {
        const { chapterId, addedRanges, ...progress } = payload;
        const readRanges = addedRanges.reduce(addReadRange, state[chapterId]?.readRanges ?? []);
        state[chapterId] = {
          ...progress,
          readRanges,
          readFraction: computeReadFraction(readRanges),
        };
      },
    },
    setChapterFinished(
      state,
      { payload }: PayloadAction<{ chapterId: string; isFinished: boolean }>,
    ) {
      const readFraction = Number(payload.isFinished);
      state[payload.chapterId] = {
        position: CHAPTER_START,
        readAtMs: 0,
        ...state[payload.chapterId],
        readRanges: createReadRanges(readFraction),
        readFraction,
      };
    },
  },
});

export const { saveChapterProgress, setChapterFinished } = readingProgressSlice.actions;

export const readingProgressFormat: StorageFormat = {
  sliceName: readingProgressSlice.name,
  dataKind: 'progress',
  layout: 'single',
  version: 2,
  getSchema: () => z.record(z.string(), chapterProgressSchema),
  migrations: { 1: migrateReadingProgressV1 },
};
