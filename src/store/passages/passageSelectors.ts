import { createSelector } from '@reduxjs/toolkit';
import { listDraftIds } from '../drafts/draftsSlice';
import type { RootState } from '../rootReducer';
import { getPassageDraftId } from './passageDraftsSlice';

/** Saved and new passages with their unsaved edits, the latest departure first. */
export const selectPassageSummaries = createSelector(
  [
    (state: RootState) => state.passages,
    (state: RootState) => state.passageDrafts,
    (state: RootState) => state.drafts,
  ],
  (passages, drafts, typedTexts) =>
    Object.entries({ ...passages, ...drafts })
      .map(([id, { name, departAtMs, waypoints }]) => ({
        id,
        name: typedTexts[getPassageDraftId(id)]?.name ?? name,
        departAtMs,
        waypoints,
        hasUnsavedChanges: id in drafts,
      }))
      .sort((left, right) => right.departAtMs - left.departAtMs),
);

/** Whether something is typed for a passage that has no unsaved copy yet. */
export function selectHasOnlyTypedTexts(state: RootState, passageId: string): boolean {
  return (
    !(passageId in state.passageDrafts) &&
    listDraftIds(state.drafts, getPassageDraftId(passageId)).length > 0
  );
}

export type PassageSummary = ReturnType<typeof selectPassageSummaries>[number];
