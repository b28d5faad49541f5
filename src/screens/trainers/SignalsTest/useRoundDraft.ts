import type { SignalsMode } from '../../../domain/signalsTest/signalsTest';
import { useAppSelector } from '../../../hooks/useStore';
import type { RootState } from '../../../store/rootReducer';
import type { Round } from './RoundFrame';

export function selectDraft(state: RootState, mode: SignalsMode): string {
  return state.signalsTests[mode]?.draft ?? '';
}

/** Returns what has been keyed or hoisted. Its caller renders on each press. */
export function useRoundDraft({ mode }: Round): string {
  return useAppSelector(state => selectDraft(state, mode));
}
