import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getCelestialBody } from '../../../../catalog/stars';
import type { Observation } from '../../../../domain/celestial/observation';
import {
  DRAFT_LIMITS,
  parseObservationTimeMs,
  type ObservationDraft,
} from '../../../../domain/celestial/observationDraft';
import { useChosenPosition } from '../../../../hooks/usePosition';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { updateObservationDraft } from '../../../../store/celestial/observationDraftSlice';

export type ObservationDraftState = ReturnType<typeof useObservationDraft>;

/** The state that the sight and compass forms share. `observation` is null until it is valid. */
export function useObservationDraft() {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.observationDraft);
  const chosenPosition = useChosenPosition();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { position } = chosenPosition;
  const body = getCelestialBody(draft.bodyId);
  const timeMs = parseObservationTimeMs(draft);
  const observation: Observation | null =
    position && timeMs !== null ? { body, position, timeMs } : null;

  function updateDraft(changes: Partial<ObservationDraft>) {
    dispatch(updateObservationDraft(changes));
  }

  function markSubmitted() {
    Keyboard.dismiss();
    setIsSubmitted(true);
  }

  function getQuantityProps(fieldName: keyof typeof DRAFT_LIMITS) {
    const onChangeText = (text: string) => updateDraft({ [fieldName]: text });
    return { ...DRAFT_LIMITS[fieldName], value: draft[fieldName], isSubmitted, onChangeText };
  }

  return {
    draft,
    body,
    chosenPosition,
    observation,
    isSubmitted,
    updateDraft,
    markSubmitted,
    getQuantityProps,
  };
}
