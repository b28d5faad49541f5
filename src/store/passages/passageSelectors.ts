import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';

/** Saved and new passages with their unsaved edits, the latest departure first. */
export const selectPassageSummaries = createSelector(
  [(state: RootState) => state.passages, (state: RootState) => state.passageDrafts],
  (passages, drafts) =>
    Object.entries({ ...passages, ...drafts })
      .map(([id, { name, departAtMs, waypoints }]) => ({
        id,
        name,
        departAtMs,
        waypoints,
        hasUnsavedChanges: id in drafts,
      }))
      .sort((left, right) => right.departAtMs - left.departAtMs),
);

export type PassageSummary = ReturnType<typeof selectPassageSummaries>[number];
