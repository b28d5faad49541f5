import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getStudyItemKey, studyItemRefSchema, type StudyItemRef } from '../../domain/studyItem';
import type { StorageFormat } from '../persistence/storageFormat';

const bookmarkSchema = studyItemRefSchema.extend({ createdAtMs: z.number() });

type Bookmark = z.infer<typeof bookmarkSchema>;

/** Bookmarks by `getStudyItemKey`. */
export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: {} as Record<string, Bookmark>,
  reducers: {
    toggleBookmark: {
      prepare: ({ type, id }: StudyItemRef) => ({ payload: { type, id, createdAtMs: Date.now() } }),
      reducer(state, { payload: bookmark }: PayloadAction<Bookmark>) {
        const key = getStudyItemKey(bookmark);
        if (key in state) delete state[key];
        else state[key] = bookmark;
      },
    },
  },
});

export const { toggleBookmark } = bookmarksSlice.actions;

export const bookmarksFormat: StorageFormat = {
  sliceName: bookmarksSlice.name,
  dataKind: 'bookmarks',
  layout: 'single',
  version: 1,
  schema: z.record(z.string(), bookmarkSchema),
};
