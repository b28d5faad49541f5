import { createSelector } from '@reduxjs/toolkit';
import { computeLegs } from '../../domain/passages/legs';
import type { Passage } from '../../domain/passages/passage';
import { listDraftIds } from '../drafts/draftsSlice';
import type { RootState } from '../rootReducer';
import { getDetailsDraftId, getPassageDraftId } from './passageDraftsSlice';

/** Saved and new passages with their unsaved edits: the followed one, then the latest departure. */
export const selectPassageSummaries = createSelector(
  [
    (state: RootState) => state.passages,
    (state: RootState) => state.passageDrafts,
    (state: RootState) => state.drafts,
    (state: RootState) => state.followedPassage.passageId,
  ],
  (passages, drafts, typedTexts, followedId) =>
    Object.entries({ ...passages, ...drafts })
      .map(([id, { name, departAtMs, waypoints }]) => ({
        id,
        name: typedTexts[getDetailsDraftId(id)]?.name ?? name,
        departAtMs,
        waypoints,
        hasUnsavedChanges: id in drafts,
        isFollowed: id === followedId,
      }))
      .sort(
        (left, right) =>
          Number(right.isFollowed) - Number(left.isFollowed) || right.departAtMs - left.departAtMs,
      ),
);

/** Whether something is typed for a passage that has no unsaved copy yet. */
export function selectHasOnlyTypedTexts(state: RootState, passageId: string): boolean {
  return (
    !(passageId in state.passageDrafts) &&
    listDraftIds(state.drafts, getPassageDraftId(passageId)).length > 0
  );
}

export function selectFollowedPassage({
  followedPassage: { passageId },
  passages,
}: RootState): Passage | undefined {
  return passageId === null ? undefined : passages[passageId];
}

export const selectFollowedLegs = createSelector(
  [(state: RootState) => selectFollowedPassage(state)?.waypoints],
  waypoints => computeLegs(waypoints ?? []),
);

export type PassageSummary = ReturnType<typeof selectPassageSummaries>[number];
