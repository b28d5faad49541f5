import { useCallback, useMemo, useState } from 'react';
import {
  createDraft,
  createEmptyPlan,
  type PassageDraft,
} from '../../../../domain/passages/passageDraft';
import { useActiveSelector } from '../../../../hooks/useActiveSelector';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { setPassageDraft } from '../../../../store/passages/passageDraftsSlice';

export interface DraftProps {
  draft: PassageDraft;
  onChange(changes: Partial<PassageDraft>): void;
}

/** Returns the unsaved edit, or else the saved or an empty passage. The first change stores a draft. */
export function usePassageDraft(passageId: string) {
  const dispatch = useAppDispatch();
  const passage = useActiveSelector(state => state.passages[passageId]);
  const storedDraft = useActiveSelector(state => state.passageDrafts[passageId]);
  const units = useAppSelector(state => state.preferences.units);
  const [emptyPlan] = useState(() => createEmptyPlan(Date.now()));
  const draft = useMemo(
    () => storedDraft ?? createDraft(passage ?? emptyPlan, units),
    [emptyPlan, passage, storedDraft, units],
  );

  const updateDraft = useCallback(
    (changes: Partial<PassageDraft>) => {
      dispatch(setPassageDraft({ passageId, draft: { ...draft, ...changes } }));
    },
    [dispatch, draft, passageId],
  );

  return { passage, draft, hasUnsavedChanges: storedDraft !== undefined, updateDraft };
}
