import { shallowEqual } from 'react-redux';
import {
  getEncounterId,
  type EncounterSource,
  type SavedRun,
} from '../../../../domain/encounters/savedRun';
import { useAppSelector } from '../../../../hooks/useStore';
import type { RootState } from '../../../../store/rootReducer';

/** A random encounter's saved run belongs only to its own seed. */
export function selectSavedRun(state: RootState, source: EncounterSource): SavedRun | undefined {
  const savedRun = state.encounterRuns[getEncounterId(source)];
  return shallowEqual(savedRun?.source, source) ? savedRun : undefined;
}

export function useSavedRun(source: EncounterSource): SavedRun | undefined {
  return useAppSelector(state => selectSavedRun(state, source));
}
