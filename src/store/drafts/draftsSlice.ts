import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { StorageFormat } from '../persistence/storageFormat';

/** Far above every field's own limit. It keeps a pasted document from filling the storage. */
export const MAX_DRAFT_TEXT_LENGTH = 10_000;

/** The texts that the user changed in one form, by field name. */
export type Draft = Record<string, string>;

/** Lists `draftId`, if it exists, and the drafts nested in it, whose ids start with `<draftId>/`. */
export function listDraftIds(drafts: Record<string, Draft>, draftId: string): string[] {
  return Object.keys(drafts).filter(id => id === draftId || id.startsWith(`${draftId}/`));
}

/** What is typed in each form, valid or not, by draft id. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    updateDraft(state, { payload }: PayloadAction<{ draftId: string; texts: Draft }>) {
      const draft = (state[payload.draftId] ??= {});
      for (const [name, text] of Object.entries(payload.texts)) {
        draft[name] = text.slice(0, MAX_DRAFT_TEXT_LENGTH);
      }
    },
    /** Also discards the drafts nested in it. */
    discardDraft(state, { payload: draftId }: PayloadAction<string>) {
      for (const id of listDraftIds(state, draftId)) delete state[id];
    },
  },
});

export const { updateDraft, discardDraft } = draftsSlice.actions;

export const draftsFormat: StorageFormat = {
  sliceName: draftsSlice.name,
  dataKind: 'drafts',
  layout: 'sharded',
  version: 1,
  getSchema: () => z.record(z.string(), z.string()),
};
