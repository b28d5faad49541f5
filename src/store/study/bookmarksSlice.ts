import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getStudyItemKey, studyItemRefSchema, type StudyItemRef } from '../../domain/studyItem';
import type { StorageFormat } from '../persistence/storageFormat';

function createBookmarkSchema() {
  return studyItemRefSchema.extend({ createdAtMs: z.number() });
}

type Bookmark = z.infer<ReturnType<typeof createBookmarkSchema>>;

/** Bookmarks by `getStudyItemKey`. */
export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState: {} as Record<string, Bookmark>,
  reducers: {
    addBookmark(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      state[getStudyItemKey(bookmark)] = bookmark;
    },
    removeBookmark(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

const { addBookmark, removeBookmark } = bookmarksSlice.actions;

export function toggleBookmark({ type, id }: StudyItemRef) {
  return (dispatch: Dispatch, getState: () => { bookmarks: Record<string, Bookmark> }): void => {
    const key = getStudyItemKey({ type, id });
    if (key in getState().bookmarks) dispatch(removeBookmark(key));
    else dispatch(addBookmark({ type, id, createdAtMs: Date.now() }));
  };
}

export const bookmarksFormat: StorageFormat = {
  sliceName: bookmarksSlice.name,
  dataKind: 'bookmarks',
  layout: 'single',
  version: 1,
  getSchema: () => z.record(z.string(), createBookmarkSchema()),
};
