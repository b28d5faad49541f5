import { useEffect, useMemo } from 'react';
import { definePassageFields, parseDraft } from '../../../../domain/passages/passageDraft';
import { useForm } from '../../../../hooks/useForm';
import { useAppSelector } from '../../../../hooks/useStore';
import { getPassageDraftId } from '../../../../store/passages/passageDraftsSlice';
import { selectHasOnlyTypedTexts } from '../../../../store/passages/passageSelectors';
import { usePassageDraft } from '../shared/usePassageDraft';

export type PassageForm = ReturnType<typeof usePassageForm>['form'];

/**
 * Adds the typed fields to `usePassageDraft`. They are a draft of their own, so that a keystroke
 * does not store the waypoints again. `plan` is null while the passage is invalid.
 */
export function usePassageForm(passageId: string) {
  const draftState = usePassageDraft(passageId);
  const { passage, draft, updateDraft } = draftState;
  const form = useForm(getPassageDraftId(passageId), definePassageFields(draft.units), {
    name: draft.name,
    ...draft.fieldTexts,
  });
  const { name, speedKn, maxWindKn, maxWaveM } = form.texts;
  const plan = useMemo(
    () => parseDraft({ ...draft, name, fieldTexts: { speedKn, maxWindKn, maxWaveM } }, passage),
    [draft, maxWaveM, maxWindKn, name, passage, speedKn],
  );

  // The first keystroke stores the passage too, which lists it as unsaved and fixes its units.
  const hasOnlyTypedTexts = useAppSelector(state => selectHasOnlyTypedTexts(state, passageId));
  useEffect(() => {
    if (hasOnlyTypedTexts) updateDraft({});
  }, [hasOnlyTypedTexts, updateDraft]);

  return { ...draftState, form, plan };
}
