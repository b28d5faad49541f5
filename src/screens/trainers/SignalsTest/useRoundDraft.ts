import { useAppSelector } from '../../../hooks/useStore';
import type { Round } from './RoundFrame';

/** Returns what has been keyed or hoisted. Its caller renders on each press. */
export function useRoundDraft({ mode }: Round): string {
  return useAppSelector(state => state.signalsTests[mode]?.draft ?? '');
}
