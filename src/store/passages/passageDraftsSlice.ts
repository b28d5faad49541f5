import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { passageDraftSchema, type PassageDraft } from '../../domain/passages/passageDraft';
import type { StorageFormat } from '../persistence/storageFormat';
import { deletePassage, savePassage } from './passagesSlice';

/** The drafts of all the passage's forms are nested in this one. */
export function getPassageDraftId(passageId: string): string {
  return `passage/${passageId}`;
}

export function getDetailsDraftId(passageId: string): string {
  return `${getPassageDraftId(passageId)}/details`;
}

/** Unsaved passages, by id. Each gives its form the initial texts; typed ones are in `drafts`. */
export const passageDraftsSlice = createSlice({
  name: 'passageDrafts',
  initialState: {} as Record<string, PassageDraft>,
  reducers: {
    setPassageDraft(state, { payload }: PayloadAction<{ passageId: string; draft: PassageDraft }>) {
      state[payload.passageId] = payload.draft;
    },
    discardPassageDraft(state, { payload: passageId }: PayloadAction<string>) {
      delete state[passageId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(savePassage, (state, { payload: passage }) => {
        delete state[passage.id];
      })
      .addCase(deletePassage, (state, { payload: passageId }) => {
        delete state[passageId];
      }),
});

export const { setPassageDraft, discardPassageDraft } = passageDraftsSlice.actions;

export const passageDraftsFormat: StorageFormat = {
  sliceName: passageDraftsSlice.name,
  dataKind: 'passages',
  layout: 'sharded',
  startUpValueCount: 0,
  version: 2,
  getSchema: () => passageDraftSchema,
  // Version 2 only adds the optional fields of `WaypointOptions`.
  migrations: { 1: data => data },
};
