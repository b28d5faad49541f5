import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  createDraft,
  createEmptyPlan,
  parseDraft,
  type PassageDraft,
} from '../../../../domain/passages/passageDraft';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../../hooks/useStore';
import { discardDraft } from '../../../../store/drafts/draftsSlice';
import {
  discardPassageDraft,
  getPassageDraftId,
  setPassageDraft,
} from '../../../../store/passages/passageDraftsSlice';
import { selectHasOnlyTypedTexts } from '../../../../store/passages/passageSelectors';
import { deletePassage, savePassage } from '../../../../store/passages/passagesSlice';

export interface DraftProps {
  draft: PassageDraft;
  onChange(changes: Partial<PassageDraft>): void;
}

/** `draft` is the unsaved edit, or else the saved or an empty passage. Each change can be undone. */
export function usePassageEditor(passageId: string) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const passage = useActiveSelector(state => state.passages[passageId]);
  const storedDraft = useActiveSelector(state => state.passageDrafts[passageId]);
  const units = useAppSelector(state => state.preferences.units);
  const [emptyPlan] = useState(() => createEmptyPlan(Date.now()));
  const draft = useMemo(
    () => storedDraft ?? createDraft(passage ?? emptyPlan, units),
    [emptyPlan, passage, storedDraft, units],
  );
  /** An undefined entry is the state without unsaved changes. */
  const [undoStack, setUndoStack] = useState<(PassageDraft | undefined)[]>([]);

  const updateDraft = useCallback(
    (changes: Partial<PassageDraft>) => {
      const previousDraft = store.getState().passageDrafts[passageId];
      setUndoStack(stack => [...stack, previousDraft]);
      dispatch(setPassageDraft({ passageId, draft: { ...draft, ...changes } }));
    },
    [dispatch, draft, passageId, store],
  );

  // The first keystroke stores the passage too, which lists it as unsaved and fixes its units.
  const hasOnlyTypedTexts = useAppSelector(state => selectHasOnlyTypedTexts(state, passageId));
  useEffect(() => {
    if (hasOnlyTypedTexts) dispatch(setPassageDraft({ passageId, draft }));
  }, [dispatch, draft, hasOnlyTypedTexts, passageId]);

  function discardChanges() {
    setUndoStack([]);
    dispatch(discardDraft(getPassageDraftId(passageId)));
    dispatch(discardPassageDraft(passageId));
  }

  function undoChange() {
    const previousDraft = undoStack.at(-1);
    setUndoStack(undoStack.slice(0, -1));
    if (previousDraft) dispatch(setPassageDraft({ passageId, draft: previousDraft }));
    else discardChanges();
  }

  /** Returns false if the draft is invalid. */
  function saveDraft(): boolean {
    const plan = parseDraft(draft, passage);
    if (!plan) return false;
    const nowMs = Date.now();
    dispatch(discardDraft(getPassageDraftId(passageId)));
    dispatch(
      savePassage({
        ...plan,
        id: passageId,
        createdAtMs: passage?.createdAtMs ?? nowMs,
        updatedAtMs: nowMs,
      }),
    );
    setUndoStack([]);
    return true;
  }

  const removePassage = useCallback(() => {
    dispatch(discardDraft(getPassageDraftId(passageId)));
    dispatch(deletePassage(passageId));
  }, [dispatch, passageId]);

  return {
    passage,
    draft,
    hasUnsavedChanges: storedDraft !== undefined,
    canUndo: undoStack.length > 0,
    updateDraft,
    undoChange,
    discardChanges,
    saveDraft,
    removePassage,
  };
}

export type PassageEditor = ReturnType<typeof usePassageEditor>;
